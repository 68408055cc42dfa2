import { createBox, createSquare, type Box } from '../scene/geometry';
import type { Template } from '../scene/types';

export const PANE_GAP = 14;

/** Divides an arched window into two upper and two lower panes, or one upper and two lower. */
function splitWindow({ x, y, width, height }: Box, paneCount: 3 | 4): Box[] {
  const upperHeight = Math.round(height * 0.55);
  const paneWidth = (width - PANE_GAP) / 2;
  const createRow = (top: number, rowHeight: number) =>
    [x, x + paneWidth + PANE_GAP].map((left) => createBox(left, top, paneWidth, rowHeight));
  return [
    ...(paneCount === 3 ? [createBox(x, y, width, upperHeight)] : createRow(y, upperHeight)),
    ...createRow(y + upperHeight + PANE_GAP, height - upperHeight - PANE_GAP),
  ];
}

const STORY = {
  heading: createBox(130, 1150, 820, 230),
  captions: [createBox(120, 1444, 840, 224)],
  ornament: createBox(52, 52, 400, 400),
};
const STORY_WINDOW = createBox(175, 195, 730, 890);
const POST = {
  heading: createBox(150, 838, 780, 180),
  captions: [createBox(130, 1070, 820, 184)],
  ornament: createBox(52, 52, 340, 340),
};
const POST_WINDOW = createBox(225, 115, 630, 665);
const SQUARE = {
  heading: createBox(672, 235, 285, 215),
  captions: [createBox(672, 505, 285, 450)],
  ornament: createBox(52, 52, 270, 270),
};
const SQUARE_FOOTER = {
  ...SQUARE,
  heading: createBox(110, 795, 345, 185),
  captions: [createBox(510, 798, 470, 180)],
};
const SQUARE_PAIR = {
  ...SQUARE,
  heading: createBox(240, 115, 600, 160),
  photos: [createBox(138, 298, 380, 472), createBox(562, 298, 380, 472)],
};
const SQUARE_WINDOW = createBox(120, 165, 470, 775);

export const GARDEN_LAYOUTS: Template['layouts'] = {
  story: {
    byPhotoCount: [
      { ...STORY, photos: [], hero: createSquare(540, 680, 870) },
      { ...STORY, photos: [STORY_WINDOW] },
      { ...STORY, photos: [createBox(128, 310, 392, 775), createBox(560, 310, 392, 775)] },
      { ...STORY, photos: splitWindow(STORY_WINDOW, 3) },
      { ...STORY, photos: splitWindow(STORY_WINDOW, 4) },
    ],
    comparison: {
      ...STORY,
      heading: createBox(180, 295, 720, 200),
      photos: [createBox(118, 545, 400, 835), createBox(562, 545, 400, 835)],
      captions: [createBox(112, 1460, 412, 205), createBox(556, 1460, 412, 205)],
    },
  },
  square: {
    byPhotoCount: [
      { ...SQUARE_FOOTER, photos: [], hero: createSquare(540, 435, 690) },
      { ...SQUARE, photos: [SQUARE_WINDOW] },
      { ...SQUARE_PAIR, captions: [createBox(140, 820, 800, 174)] },
      { ...SQUARE, photos: splitWindow(SQUARE_WINDOW, 3) },
      { ...SQUARE, photos: splitWindow(SQUARE_WINDOW, 4) },
    ],
    comparison: {
      ...SQUARE_PAIR,
      captions: [createBox(123, 832, 410, 162), createBox(547, 832, 410, 162)],
    },
  },
  post: {
    byPhotoCount: [
      { ...POST, photos: [], hero: createSquare(540, 468, 720) },
      { ...POST, photos: [POST_WINDOW] },
      { ...POST, photos: [createBox(148, 200, 372, 580), createBox(560, 200, 372, 580)] },
      { ...POST, photos: splitWindow(POST_WINDOW, 3) },
      { ...POST, photos: splitWindow(POST_WINDOW, 4) },
    ],
    comparison: {
      ...POST,
      heading: createBox(235, 160, 610, 175),
      photos: [createBox(118, 365, 400, 650), createBox(562, 365, 400, 650)],
      captions: [createBox(112, 1072, 412, 190), createBox(556, 1072, 412, 190)],
    },
  },
};
