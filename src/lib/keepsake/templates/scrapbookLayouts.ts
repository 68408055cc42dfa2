import { createBox, createSquare } from '../scene/geometry';
import type { Template } from '../scene/types';

const STORY = {
  heading: createBox(90, 255, 900, 255),
  captions: [createBox(120, 1432, 840, 236)],
  ornament: createSquare(270, 85, 570),
};
const POST = { heading: createBox(90, 36, 900, 220), captions: [createBox(130, 1076, 820, 216)] };
const SQUARE = { heading: createBox(90, 32, 900, 190), captions: [createBox(140, 842, 800, 190)] };
const SQUARE_COLUMN = {
  heading: createBox(700, 125, 340, 280),
  captions: [createBox(715, 440, 310, 500)],
};

export const SCRAPBOOK_LAYOUTS: Template['layouts'] = {
  story: {
    byPhotoCount: [
      { ...STORY, photos: [], hero: createSquare(540, 965, 750, -3) },
      { ...STORY, photos: [createBox(190, 570, 700, 810, -3)] },
      { ...STORY, photos: [createBox(52, 585, 510, 680, -5), createBox(520, 690, 510, 680, 4)] },
      {
        ...STORY,
        photos: [
          createBox(55, 600, 560, 745, -4),
          createBox(610, 565, 400, 410, 5),
          createBox(600, 975, 410, 410, -2),
        ],
      },
      {
        ...STORY,
        photos: [
          createBox(105, 560, 420, 420, -4),
          createBox(550, 570, 420, 420, 3),
          createBox(115, 970, 420, 420, 2),
          createBox(560, 972, 420, 420, -3),
        ],
      },
    ],
    comparison: {
      ...STORY,
      photos: [createBox(42, 590, 495, 780, -2), createBox(545, 590, 495, 780, 2)],
      captions: [createBox(72, 1440, 430, 210), createBox(578, 1440, 430, 210)],
    },
  },
  square: {
    byPhotoCount: [
      { ...SQUARE, photos: [], hero: createSquare(540, 535, 530, -3) },
      { ...SQUARE_COLUMN, photos: [createBox(60, 135, 590, 810, -3)] },
      { ...SQUARE, photos: [createBox(90, 262, 450, 535, -4), createBox(540, 266, 450, 535, 3)] },
      {
        ...SQUARE,
        photos: [
          createBox(36, 300, 345, 475, -5),
          createBox(368, 262, 345, 490, 1),
          createBox(700, 300, 345, 475, 5),
        ],
      },
      {
        ...SQUARE_COLUMN,
        photos: [
          createBox(36, 85, 315, 440, -4),
          createBox(348, 105, 315, 440, 3),
          createBox(42, 550, 315, 440, 2),
          createBox(352, 570, 315, 440, -3),
        ],
      },
    ],
    comparison: {
      ...SQUARE,
      photos: [createBox(70, 255, 460, 575, -2), createBox(550, 255, 460, 575, 2)],
      captions: [createBox(90, 876, 410, 156), createBox(580, 876, 410, 156)],
    },
  },
  post: {
    byPhotoCount: [
      { ...POST, photos: [], hero: createSquare(540, 665, 690, -3) },
      { ...POST, photos: [createBox(215, 305, 650, 725, -3)] },
      { ...POST, photos: [createBox(58, 312, 495, 620, -5), createBox(530, 405, 495, 620, 3)] },
      {
        ...POST,
        photos: [
          createBox(75, 330, 540, 680, -4),
          createBox(615, 300, 380, 370, 5),
          createBox(605, 665, 390, 370, -2),
        ],
      },
      {
        ...POST,
        photos: [
          createBox(135, 300, 395, 375, -4),
          createBox(545, 305, 395, 375, 3),
          createBox(145, 665, 395, 375, 2),
          createBox(555, 665, 395, 375, -3),
        ],
      },
    ],
    comparison: {
      ...POST,
      photos: [createBox(45, 315, 490, 725, -2), createBox(545, 315, 490, 725, 2)],
      captions: [createBox(72, 1098, 430, 190), createBox(578, 1098, 430, 190)],
    },
  },
};
