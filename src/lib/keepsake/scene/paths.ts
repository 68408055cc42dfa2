import type { Point } from '@/types/common';

import { getCenter, type Box } from './geometry';

// Each `create` function returns SVG path data and ignores the rotation of its box.

/** The SVG transform that applies the rotation of `box`. */
export function getRotationTransform(box: Box): string {
  const { x, y } = getCenter(box);
  return `rotate(${box.rotation} ${x} ${y})`;
}

/** The offsets from 0 to `length`, inclusive, at equal intervals close to `interval`. */
export function listOffsets(length: number, interval: number): number[] {
  const count = Math.max(1, Math.round(length / interval));
  return Array.from({ length: count + 1 }, (_, index) => (index * length) / count);
}

export function createPolygonPath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

export function createRectanglePath({ x, y, width, height }: Box): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function createArchPath({ x, y, width, height }: Box): string {
  const radius = width / 2;
  return `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}Z`;
}

/** A star with four points and concave sides. */
export function createSparklePath(box: Box): string {
  const { x, y } = getCenter(box);
  const radius = box.width / 2;
  const curve = `Q${x} ${y}`;
  return `M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}Z`;
}

export function createHeartPath({ x, y, width, height }: Box): string {
  const formatPoint = (left: number, top: number) => `${x + left * width} ${y + top * height}`;
  const tip = formatPoint(0.5, 0.95);
  const leftLobe = `C${formatPoint(-0.3, 0.4)} ${formatPoint(0.2, -0.2)} ${formatPoint(0.5, 0.3)}`;
  return `M${tip}${leftLobe}C${formatPoint(0.82, -0.24)} ${formatPoint(1.3, 0.38)} ${tip}Z`;
}

/** Vertical stripes with gaps of the same width, symmetric within `box`. */
export function createStripesPath(box: Box, interval: number): string {
  const offsets = listOffsets(box.width, interval).slice(0, -1);
  const width = box.width / offsets.length / 2;
  return offsets
    .map((offset) => createRectanglePath({ ...box, x: box.x + offset + width / 2, width }))
    .join('');
}

/** Horizontal lines inside `box`. */
export function createRowsPath({ x, y, width, height }: Box, interval: number): string {
  return listOffsets(height, interval)
    .map((offset) => `M${x} ${y + offset}h${width}`)
    .join('');
}

/** A box with a semicircular top and bottom. A square gives a circle. */
export function createCapsulePath({ x, y, width, height }: Box): string {
  const radius = width / 2;
  const arc = `a${radius} ${radius} 0 0 1`;
  return `M${x} ${y + radius}${arc} ${width} 0v${height - width}${arc} ${-width} 0Z`;
}

export function createCirclePath(box: Box): string {
  return createCapsulePath({ ...box, height: box.width });
}
