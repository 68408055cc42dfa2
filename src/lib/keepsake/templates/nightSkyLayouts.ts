import { createBox, createSquare } from '../scene/geometry';
import type { Template } from '../scene/types';

const STORY = {
  heading: createBox(90, 1050, 900, 245),
  captions: [createBox(110, 1442, 860, 226)],
};
const POST = { heading: createBox(120, 768, 840, 200), captions: [createBox(110, 1104, 860, 210)] };
const SQUARE = {
  heading: createBox(140, 565, 800, 168),
  captions: [createBox(110, 862, 860, 186)],
};

export const NIGHT_SKY_LAYOUTS: Template['layouts'] = {
  story: {
    byPhotoCount: [
      { ...STORY, photos: [], hero: createSquare(540, 630, 720) },
      { ...STORY, photos: [createSquare(540, 625, 760)], ornament: createSquare(150, 220, 210) },
      {
        ...STORY,
        photos: [createSquare(330, 470, 560), createSquare(785, 790, 480)],
        ornament: createSquare(230, 915, 230),
      },
      {
        ...STORY,
        photos: [
          createSquare(540, 410, 490),
          createSquare(240, 810, 400),
          createSquare(840, 810, 400),
        ],
        ornament: createSquare(125, 230, 190),
      },
      {
        ...STORY,
        photos: [
          createSquare(255, 370, 410),
          createSquare(700, 390, 390),
          createSquare(370, 815, 390),
          createSquare(820, 815, 410),
        ],
        ornament: createSquare(965, 170, 170),
      },
    ],
    comparison: {
      heading: STORY.heading,
      photos: [createBox(60, 260, 450, 760), createBox(570, 260, 450, 760)],
      captions: [createBox(65, 1450, 440, 210), createBox(575, 1450, 440, 210)],
      ornament: createSquare(540, 160, 180),
    },
  },
  square: {
    byPhotoCount: [
      { ...SQUARE, photos: [], hero: createSquare(540, 300, 480) },
      {
        ...SQUARE,
        heading: createBox(45, 330, 345, 300),
        photos: [createSquare(740, 385, 570)],
        ornament: createSquare(215, 180, 200),
      },
      {
        ...SQUARE,
        photos: [createSquare(275, 290, 450), createSquare(805, 315, 440)],
        ornament: createSquare(550, 95, 130),
      },
      {
        ...SQUARE,
        photos: [
          createSquare(180, 385, 300),
          createSquare(540, 265, 380),
          createSquare(900, 385, 300),
        ],
        ornament: createSquare(90, 115, 135),
      },
      {
        ...SQUARE,
        photos: [
          createSquare(175, 200, 290),
          createSquare(415, 400, 280),
          createSquare(665, 195, 290),
          createSquare(905, 400, 280),
        ],
        ornament: createSquare(995, 120, 135),
      },
    ],
    comparison: {
      heading: createBox(140, 600, 800, 160),
      photos: [createBox(90, 60, 410, 510), createBox(580, 60, 410, 510)],
      captions: [createBox(80, 890, 430, 165), createBox(570, 890, 430, 165)],
    },
  },
  post: {
    byPhotoCount: [
      { ...POST, photos: [], hero: createSquare(540, 410, 630) },
      { ...POST, photos: [createSquare(540, 400, 650)], ornament: createSquare(125, 170, 190) },
      {
        ...POST,
        photos: [createSquare(305, 330, 510), createSquare(800, 520, 460)],
        ornament: createSquare(135, 680, 170),
      },
      {
        ...POST,
        photos: [
          createSquare(540, 270, 430),
          createSquare(215, 570, 360),
          createSquare(865, 570, 360),
        ],
        ornament: createSquare(110, 160, 170),
      },
      {
        ...POST,
        photos: [
          createSquare(200, 240, 340),
          createSquare(655, 225, 340),
          createSquare(425, 570, 340),
          createSquare(875, 565, 340),
        ],
        ornament: createSquare(975, 150, 160),
      },
    ],
    comparison: {
      heading: createBox(120, 800, 840, 185),
      photos: [createBox(65, 90, 445, 680), createBox(570, 90, 445, 680)],
      captions: [createBox(65, 1128, 440, 190), createBox(575, 1128, 440, 190)],
      ornament: createSquare(540, 85, 125),
    },
  },
};
