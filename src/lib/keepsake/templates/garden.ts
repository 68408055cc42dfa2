import { createSquare, expandBox, getCenter, getUnion, type Box } from '../scene/geometry';
import {
  createArchPath,
  createCirclePath,
  createRectanglePath,
  createSparklePath,
  createStripesPath,
  listOffsets,
} from '../scene/paths';
import type {
  Decoration,
  DecorationContext,
  Layout,
  PhotoFrame,
  ShapeLayer,
  Template,
} from '../scene/types';
import { createBouquets, createCorners, createGarland, createWreath } from './gardenFlowers';
import { GARDEN_LAYOUTS, PANE_GAP } from './gardenLayouts';

const CARD_COLOR = '#FFFCF3';
const GOLD = '#C7A562';
const SCALLOP_SIZE = 62;
/** Only a story is tall enough to show the garland. */
const GARLAND_CENTER = { x: 540, y: 1790 };

/** A card with a scalloped edge and a gold rule, on striped paper. */
function createCard(canvas: Box): ShapeLayer[] {
  const card = expandBox(canvas, -56);
  const { x, y, width, height } = card;
  const scallops = [
    ...listOffsets(width, SCALLOP_SIZE - 6).flatMap((offset) =>
      [y, y + height].map((edgeY) => createSquare(x + offset, edgeY, SCALLOP_SIZE)),
    ),
    ...listOffsets(height, SCALLOP_SIZE - 6).flatMap((offset) =>
      [x, x + width].map((edgeX) => createSquare(edgeX, y + offset, SCALLOP_SIZE)),
    ),
  ];
  return [
    { d: createStripesPath(canvas, 36), fill: CARD_COLOR, opacity: 0.3 },
    { d: createRectanglePath(card) + scallops.map(createCirclePath).join(''), fill: CARD_COLOR },
    { d: createRectanglePath(expandBox(card, -14)), stroke: GOLD, strokeWidth: 2.5 },
  ];
}

/** One or two photos have an arch each. More photos are the panes of one arch. */
function listArches({ photos }: Layout): Box[] {
  return photos.length > 2 ? [getUnion(photos)] : photos;
}

/** Rounds each corner that `box` shares with the top of an arch. */
function buildPhotoFrame(box: Box, layout: Layout): PhotoFrame {
  const arches = listArches(layout).filter(({ y }) => y === box.y);
  const getRadius = (arch?: Box) => (arch ? Math.min(arch.width / 2, box.width) : 0);
  const leftRadius = getRadius(arches.find(({ x }) => x === box.x));
  const rightRadius = getRadius(arches.find(({ x, width }) => x + width === box.x + box.width));
  return { box, cornerRadii: [leftRadius, rightRadius, 0, 0] };
}

/** A gold rule between the heading and a caption directly beneath or beside it. */
function createDivider({ heading, captions, photos }: Layout): ShapeLayer[] {
  const arePhotosBetween = photos.length > 0 && getUnion(photos).y > heading.y;
  if (arePhotosBetween) return [];
  const caption = getUnion(captions);
  const center = getCenter(heading);
  const right = heading.x + heading.width;
  const isVertical = caption.x > right;
  const x = isVertical ? (right + caption.x) / 2 : center.x;
  const y = isVertical ? center.y : (heading.y + heading.height + caption.y) / 2;
  const rule = isVertical
    ? `M${x} ${y - 26}v-52M${x} ${y + 26}v52`
    : `M${x - 28} ${y}h-100M${x + 28} ${y}h100`;
  return [
    { d: rule, stroke: GOLD, strokeWidth: 2.5 },
    { d: createSparklePath(createSquare(x, y, 28)), fill: GOLD },
  ];
}

function buildDecoration({ canvas, layout, isQuiet }: DecorationContext): Decoration {
  const { hero, ornament, photos } = layout;

  const heroDisc = hero && expandBox(hero, -hero.width * 0.13);
  return {
    backShapes: [
      ...createCard(canvas),
      ...createDivider(layout),
      ...(heroDisc ? [{ d: createCirclePath(heroDisc), fill: '#FAEDDF' }] : []),
    ],
    frontShapes: listArches(layout).flatMap((arch) => [
      // Covers the edge of the clip, which Android can draw without antialiasing.
      { d: createArchPath(arch), stroke: CARD_COLOR, strokeWidth: 8 },
      { d: createArchPath(expandBox(arch, PANE_GAP - 4)), stroke: GOLD, strokeWidth: 3 },
    ]),
    drawings: [
      ...(ornament ? createCorners(ornament, canvas, isQuiet) : []),
      ...(hero ? createWreath(hero, isQuiet) : createBouquets(getUnion(photos))),
      ...(canvas.height > GARLAND_CENTER.y ? createGarland(GARLAND_CENTER, isQuiet) : []),
    ],
  };
}

/** An arched window among flowers, above the title, on a scalloped card. */
export const GARDEN_TEMPLATE: Template = {
  name: 'Garden',
  gradient: ['#AFC8A6', '#94B7A0'],
  textColors: {
    title: '#2C5443',
    subtitle: '#5C6B5A',
    overline: '#A8404F',
    label: '#2C5443',
    detail: '#5C6B5A',
  },
  layouts: GARDEN_LAYOUTS,
  heroScale: 0.6,
  buildPhotoFrame,
  buildDecoration,
};
