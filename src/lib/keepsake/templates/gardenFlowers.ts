import { ILLUSTRATIONS } from '@/constants/illustrations';
import type { Point } from '@/types/common';

import { createSquare, getCenter, getPointOnCircle, type Box } from '../scene/geometry';
import type { DrawingLayer } from '../scene/types';

type SprigName = 'leaf-sprig' | 'flower-sprig';

/** Both sprigs are drawn pointing this many degrees clockwise from the top. */
const SPRIG_ANGLE = 45;
/** The positions of the sprigs on the left half of a wreath, from top to bottom. */
const WREATH_ANGLES = [332, 306, 280, 254, 228, 202];

/** `direction` is where the tip points, in degrees clockwise from the top. */
function createSprig(name: SprigName, center: Point, size: number, direction: number) {
  const box = createSquare(center.x, center.y, size, direction - SPRIG_ANGLE);
  return { illustration: ILLUSTRATIONS[name], box };
}

function createBlossom({ x, y }: Point, size: number): DrawingLayer {
  return { illustration: ILLUSTRATIONS.blossom, box: createSquare(x, y, size) };
}

/** Returns `drawings` together with their reflections in the vertical line at `axisX`. */
function addReflections(drawings: DrawingLayer[], axisX: number): DrawingLayer[] {
  const reflections = drawings.map(({ illustration, box }) => ({
    illustration,
    box: { ...box, x: 2 * axisX - box.x - box.width, rotation: -box.rotation },
    isMirrored: true,
  }));
  return [...drawings, ...reflections];
}

function getAccentSprig(isQuiet: boolean): SprigName {
  return isQuiet ? 'leaf-sprig' : 'flower-sprig';
}

export function createCorners(leftCorner: Box, canvas: Box, isQuiet: boolean): DrawingLayer[] {
  const { x, y, width: size } = leftCorner;
  const flowers = [{ illustration: ILLUSTRATIONS['flower-corner'], box: leftCorner }];
  const leaves = [
    createSprig('leaf-sprig', { x: x + size * 0.4, y: y + size * 0.12 }, size * 0.5, 92),
    createSprig('leaf-sprig', { x: x + size * 0.1, y: y + size * 0.4 }, size * 0.5, 178),
    createBlossom({ x: x + size * 0.12, y: y + size * 0.12 }, size * 0.24),
  ];
  return addReflections(isQuiet ? leaves : flowers, getCenter(canvas).x);
}

export function createWreath(box: Box, isQuiet: boolean): DrawingLayer[] {
  const center = getCenter(box);
  const radius = box.width * 0.42;
  const sprigs = WREATH_ANGLES.map((angle, index) => {
    const name = index === 2 || index === 4 ? getAccentSprig(isQuiet) : 'leaf-sprig';
    return createSprig(name, getPointOnCircle(center, radius, angle), box.width * 0.25, angle + 86);
  });
  const blossom = createBlossom(getPointOnCircle(center, radius, 180), box.width * 0.15);
  return [...addReflections(sprigs, center.x), blossom];
}

/** A bunch of flowers on each lower corner of `box`. */
export function createBouquets(box: Box): DrawingLayer[] {
  const size = 90 + box.height * 0.13;
  const corner = { x: box.x - 4, y: box.y + box.height - 4 };
  const getPoint = (right: number, down: number) => ({
    x: corner.x + right * size,
    y: corner.y + down * size,
  });
  const bouquet = [
    createSprig('leaf-sprig', getPoint(-0.04, -0.56), size, -4),
    createSprig('leaf-sprig', getPoint(0.48, 0.06), size * 0.8, 94),
    createBlossom(getPoint(-0.06, -0.24), size * 0.3),
    createBlossom(corner, size * 0.46),
  ];
  return addReflections(bouquet, getCenter(box).x);
}

export function createGarland({ x, y }: Point, isQuiet: boolean): DrawingLayer[] {
  const sprigs = [
    createSprig('leaf-sprig', { x: x + 270, y: y - 4 }, 190, 84),
    createSprig(getAccentSprig(isQuiet), { x: x + 115, y }, 200, 90),
  ];
  return [...addReflections(sprigs, x), createBlossom({ x, y }, 110)];
}
