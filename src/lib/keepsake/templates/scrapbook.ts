import { ILLUSTRATIONS } from '@/constants/illustrations';

import { createBox, expandBox, getUnion, type Box } from '../scene/geometry';
import {
  createHeartPath,
  createRowsPath,
  createSparklePath,
  getRotationTransform,
} from '../scene/paths';
import { scatterSquares } from '../scene/scatter';
import type { Decoration, DecorationContext, ShapeLayer, Template } from '../scene/types';
import { SCRAPBOOK_LAYOUTS } from './scrapbookLayouts';
import {
  createBlankPrint,
  createDottedPaper,
  createGinghamPaper,
  createTape,
  createTornPaper,
  PAPER_COLOR,
} from './scrapbookPaper';

const MINT = '#9FD0C4';
const ROSE = '#E9959B';
const YELLOW = '#EFC15F';
const SAGE = '#D3DCCB';
const TAPE_COLORS = [MINT, ROSE, YELLOW, '#C3AEDB'];
const HEADER_BOX = createBox(-40, -60, 1160, 220, -2);
const FOOTER_BOX = createBox(-40, 1775, 1160, 220, -2);

/** Two patterned sheets that show on both sides of `prints`. */
function getBackingBoxes(prints: Box[]): [Box, Box] {
  const { x, y, width, height } = getUnion(prints);
  const overhang = x * 0.55;
  return [
    createBox(x - overhang - 20, y + height * 0.36, width * 0.6, height * 0.6, -7),
    createBox(x + width * 0.4 + overhang - 20, y + height * 0.05, width * 0.6, height * 0.58, 5),
  ];
}

/** Fills the zones of a story that hold no text. Bunting takes the upper one unless `isQuiet`. */
function createStoryBorders(isQuiet: boolean): ShapeLayer[] {
  if (!isQuiet) return createDottedPaper(FOOTER_BOX, '#EDB4A6');
  return [HEADER_BOX, FOOTER_BOX].flatMap((box) => createTornPaper(box, SAGE));
}

function createDoodle(box: Box, index: number): ShapeLayer {
  const transform = getRotationTransform(box);
  return index % 2 === 0
    ? { d: createHeartPath(box), stroke: '#D9777F', strokeWidth: 4.5, transform }
    : { d: createSparklePath(box), fill: YELLOW, stroke: YELLOW, strokeWidth: 3, transform };
}

function buildDecoration({ canvas, layout, contentBoxes, isQuiet }: DecorationContext): Decoration {
  const { hero, ornament } = layout;
  const prints = hero ? [hero] : layout.photos;
  const notes = layout.captions.map((box) => expandBox(box, 18));
  const [ginghamBox, dottedBox] = getBackingBoxes(prints);
  const isDottedPaperClear = dottedBox.y > layout.heading.y + layout.heading.height;
  const buntingBoxes =
    ornament && !isQuiet ? [ornament, { ...ornament, x: ornament.x + canvas.width / 2 }] : [];
  const doodleBoxes = scatterSquares({
    area: expandBox(ornament ? createBox(0, 170, canvas.width, 1600) : canvas, -50),
    obstacles: [...contentBoxes, ...prints, ...notes, ginghamBox, dottedBox].map((box) =>
      expandBox(box, 10),
    ),
    minSize: 34,
    maxSize: 54,
    spacing: 130,
  });
  const dotGrid = {
    d: createRowsPath(expandBox(canvas, -20), 40),
    stroke: '#C9A887',
    strokeWidth: 4,
    strokeDasharray: '0.1 39.9',
    opacity: 0.4,
  };

  return {
    backShapes: [
      dotGrid,
      ...(ornament ? createStoryBorders(isQuiet) : []),
      ...createGinghamPaper(ginghamBox, isQuiet ? '#B9AE98' : '#E58F7B'),
      ...(isDottedPaperClear ? createDottedPaper(dottedBox, isQuiet ? SAGE : MINT) : []),
      ...notes.flatMap((box) => createTornPaper(box)),
      ...(hero ? createBlankPrint(hero, isQuiet ? SAGE : '#F6D98F') : []),
      ...(isQuiet ? [] : doodleBoxes.map(createDoodle)),
    ],
    frontShapes: prints.flatMap((box, index) => createTape(box, TAPE_COLORS[index] ?? MINT)),
    drawings: buntingBoxes.map((box) => ({ illustration: ILLUSTRATIONS.bunting, box })),
  };
}

/** Prints taped to a dotted notebook page, beneath the title. */
export const SCRAPBOOK_TEMPLATE: Template = {
  name: 'Scrapbook',
  gradient: ['#FCF3DF', '#F9E0D2'],
  textColors: {
    title: '#33302A',
    subtitle: '#6E6557',
    overline: '#A54C24',
    label: '#33302A',
    detail: '#6E6557',
  },
  layouts: SCRAPBOOK_LAYOUTS,
  heroScale: 0.7,
  buildPhotoFrame: (box) => ({
    box,
    cornerRadii: [4, 4, 4, 4],
    border: {
      color: PAPER_COLOR,
      shadowColor: 'rgba(96, 62, 30, 0.28)',
      width: Math.round(8 + box.width * 0.026),
      bottomWidth: Math.round(box.height * 0.1),
    },
  }),
  buildDecoration,
};
