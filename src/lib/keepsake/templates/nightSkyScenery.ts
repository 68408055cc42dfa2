import { ILLUSTRATIONS } from '@/constants/illustrations';

import {
  createBox,
  createSquare,
  expandBox,
  getCenter,
  getPointOnCircle,
  type Box,
} from '../scene/geometry';
import {
  createCapsulePath,
  createCirclePath,
  createRectanglePath,
  createSparklePath,
  listOffsets,
} from '../scene/paths';
import { getNoise, scatterSquares } from '../scene/scatter';
import type { DrawingLayer, ShapeLayer } from '../scene/types';

export const CREAM = '#FFF8E8';
export const GOLD = '#F3D389';

/** From back to front. `offset` is the distance of a bank's top from the top of the captions. */
const CLOUD_BANKS = [
  { offset: -116, color: '#8F7DB8' },
  { offset: -86, color: '#CDB9DC' },
  { offset: -54, color: '#FDF4EC' },
  { offset: 275, color: '#EFE0EA' },
  { offset: 345, color: '#D9C6E2' },
  { offset: 410, color: '#B9A5D2' },
];

/** `distance` from the center and `size` are fractions of the moon's diameter. */
const CRATERS = [
  { angle: 305, distance: 0.38, size: 0.13 },
  { angle: 283, distance: 0.42, size: 0.055 },
  { angle: 328, distance: 0.43, size: 0.045 },
  { angle: 52, distance: 0.41, size: 0.07 },
  { angle: 88, distance: 0.4, size: 0.11 },
  { angle: 190, distance: 0.44, size: 0.05 },
];

/** A row of overlapping circles, filled to the bottom of `canvas`. It is higher at both sides. */
function createCloudBank(canvas: Box, top: number, fill: string): ShapeLayer {
  const circles = listOffsets(canvas.width + 120, 135).map((offset) => {
    const x = offset - 120 * getNoise(top);
    const size = 175 + 85 * getNoise(offset + top);
    const rise = 44 * (x / (canvas.width / 2) - 1) ** 2;
    return createSquare(x, top + size / 2 - rise + 16 * getNoise(offset - top), size);
  });
  const base = createBox(0, top + 80, canvas.width, canvas.height);
  return { d: createRectanglePath(base) + circles.map(createCirclePath).join(''), fill };
}

export function createCloudBanks(canvas: Box, captionTop: number): ShapeLayer[] {
  return CLOUD_BANKS.filter(({ offset }) => captionTop + offset < canvas.height).map(
    ({ offset, color }) => createCloudBank(canvas, captionTop + offset, color),
  );
}

export function createGlow(box: Box): ShapeLayer[] {
  return [0.05, 0.11, 0.18].map((spread) => ({
    d: createCapsulePath(expandBox(box, box.width * spread)),
    fill: CREAM,
    opacity: 0.05,
  }));
}

function getSquareOnMoon(moon: Box, { angle, distance, size }: (typeof CRATERS)[number]): Box {
  const { x, y } = getPointOnCircle(getCenter(moon), moon.width * distance, angle);
  return createSquare(x, y, moon.width * size);
}

export function createFullMoon(box: Box): ShapeLayer[] {
  const craters = CRATERS.map((crater) => createCirclePath(getSquareOnMoon(box, crater)));
  return [
    { d: createCirclePath(box), fill: '#FFF3D1' },
    { d: craters.join(''), fill: '#F8E4B0' },
  ];
}

export function createMoonClouds(moon: Box): DrawingLayer[] {
  const illustration = ILLUSTRATIONS.cloud;
  return [
    {
      illustration,
      box: getSquareOnMoon(moon, { angle: 235, distance: 0.56, size: 0.38 }),
      isMirrored: true,
    },
    { illustration, box: getSquareOnMoon(moon, { angle: 116, distance: 0.54, size: 0.29 }) },
  ];
}

export function createStarField(area: Box, obstacles: Box[]): ShapeLayer[] {
  const sparkles = scatterSquares({
    area: expandBox(area, -30),
    obstacles,
    minSize: 20,
    maxSize: 40,
    spacing: 130,
  });
  const dots = scatterSquares({
    area,
    obstacles: [...obstacles, ...sparkles],
    minSize: 3,
    maxSize: 8,
    spacing: 30,
  });
  return [
    { d: dots.map(createCirclePath).join(''), fill: CREAM, opacity: 0.6 },
    { d: sparkles.map(createSparklePath).join(''), fill: GOLD },
  ];
}
