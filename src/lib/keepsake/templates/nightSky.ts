import { ILLUSTRATIONS } from '@/constants/illustrations';

import {
  createBox,
  createSquare,
  expandBox,
  getCenter,
  getUnion,
  hasOverlap,
  type Box,
} from '../scene/geometry';
import {
  createCapsulePath,
  createCirclePath,
  createRectanglePath,
  listOffsets,
} from '../scene/paths';
import { getNoise } from '../scene/scatter';
import type { Decoration, DecorationContext, ShapeLayer, Template } from '../scene/types';
import { NIGHT_SKY_LAYOUTS } from './nightSkyLayouts';
import {
  CREAM,
  createCloudBanks,
  createFullMoon,
  createGlow,
  createMoonClouds,
  createStarField,
  GOLD,
} from './nightSkyScenery';

const STAR_MARGIN = 72;
const STAR_INTERVAL = 117;
/** The heights at which a hanging star is tried, for even and for odd columns. */
const LOW_STAR_POSITIONS = [340, 250, 165, 70];
const HIGH_STAR_POSITIONS = [105, 55];

/** The thread from the top edge to the center of `box`. */
function getThreadBox(box: Box): Box {
  const { x, y } = getCenter(box);
  return createBox(x - 1.5, 0, 3, y);
}

/** A rim, a ring of gold dots and the bead that holds the thread. */
function createRim(box: Box): ShapeLayer[] {
  const dottedRing = createCapsulePath(expandBox(box, 16));
  return [
    { d: createCapsulePath(box), stroke: CREAM, strokeWidth: 10 },
    { d: dottedRing, stroke: GOLD, strokeWidth: 5, strokeDasharray: '0.1 15' },
    { d: createCirclePath(createSquare(getCenter(box).x, box.y - 15, 22)), fill: GOLD },
  ];
}

/** Two boxes in a cross, which leave the corners of a round `box` free for stars. */
function listRoundObstacles(box: Box): Box[] {
  const { x, y, width, height } = expandBox(box, 22);
  const inset = width * 0.14;
  return [
    createBox(x + inset, y, width - 2 * inset, height),
    createBox(x, y + inset, width, height - 2 * inset),
  ];
}

/** At most one star in each column, where neither the star nor its thread meets an obstacle. */
function listHangingStars(canvas: Box, obstacles: Box[]): Box[] {
  const isFree = (box: Box) => !obstacles.some((obstacle) => hasOverlap(obstacle, box));
  return listOffsets(canvas.width - 2 * STAR_MARGIN, STAR_INTERVAL).flatMap((offset, index) => {
    const noise = getNoise(index + 1);
    const candidates = (index % 2 === 0 ? LOW_STAR_POSITIONS : HIGH_STAR_POSITIONS).map((y) =>
      createSquare(STAR_MARGIN + offset, y * (0.85 + 0.3 * noise), 48 + y / 10 + 12 * noise),
    );
    return candidates.find((star) => isFree(star) && isFree(getThreadBox(star))) ?? [];
  });
}

function buildDecoration({ canvas, layout, contentBoxes }: DecorationContext): Decoration {
  const { hero, ornament, photos } = layout;
  const captionTop = getUnion(layout.captions).y;
  const discs = hero ? [hero] : photos;
  const clouds = hero ? createMoonClouds(hero) : [];
  const moons = ornament ? [ornament] : [];
  // The crescent is open at its center, so its thread ends at the upper tip.
  const moonThreads = moons.map((box) => getThreadBox({ ...box, height: box.height * 0.2 }));
  const mainThreads = [...photos.map(getThreadBox), ...moonThreads];
  const obstacles = [
    ...contentBoxes,
    ...discs.flatMap(listRoundObstacles),
    ...moons,
    ...clouds.map(({ box }) => box),
  ];
  const stars = listHangingStars(canvas, [...obstacles, ...mainThreads]);
  const threads = [...mainThreads, ...stars.map(getThreadBox)];

  return {
    backShapes: [
      ...createStarField({ ...canvas, height: captionTop }, [...obstacles, ...stars]),
      ...discs.flatMap(createGlow),
      { d: threads.map(createRectanglePath).join(''), fill: GOLD, opacity: 0.8 },
      ...(hero ? createFullMoon(hero) : []),
      ...createCloudBanks(canvas, captionTop),
    ],
    frontShapes: photos.flatMap(createRim),
    drawings: [
      ...clouds,
      ...moons.map((box) => ({ illustration: ILLUSTRATIONS['crescent-moon'], box })),
      ...stars.map((box) => ({ illustration: ILLUSTRATIONS.star, box })),
    ],
  };
}

/** Round photos that hang like a crib mobile above a bank of clouds. */
export const NIGHT_SKY_TEMPLATE: Template = {
  name: 'Night sky',
  gradient: ['#171C45', '#2F3070', '#574888', '#8A6AA0'],
  textColors: {
    title: CREAM,
    subtitle: '#F9E3AE',
    overline: '#84508F',
    label: '#2B2C63',
    detail: '#5F5A80',
  },
  layouts: NIGHT_SKY_LAYOUTS,
  heroScale: 0.76,
  buildPhotoFrame(box) {
    const radius = box.width / 2;
    return { box, cornerRadii: [radius, radius, radius, radius] };
  },
  buildDecoration,
};
