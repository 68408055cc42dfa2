import type { Point, Size } from '@/types/common';

/** In pixels of the exported file. `rotation` is in degrees, clockwise about the center. */
export interface Box extends Point, Size {
  rotation: number;
}

export function createBox(x: number, y: number, width: number, height: number, rotation = 0): Box {
  return { x, y, width, height, rotation };
}

export function createSquare(centerX: number, centerY: number, size: number, rotation = 0): Box {
  return createBox(centerX - size / 2, centerY - size / 2, size, size, rotation);
}

export function getCenter({ x, y, width, height }: Box): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** A negative `margin` shrinks the box. */
export function expandBox({ x, y, width, height, rotation }: Box, margin: number): Box {
  return createBox(x - margin, y - margin, width + 2 * margin, height + 2 * margin, rotation);
}

/** `angle` is in degrees, clockwise from the top. */
export function getPointOnCircle(center: Point, radius: number, angle: number): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: center.x + radius * Math.sin(radians), y: center.y - radius * Math.cos(radians) };
}

/** The smallest unrotated box that contains `box`. */
export function getBounds(box: Box): Box {
  if (box.rotation === 0) return box;
  const radians = (box.rotation * Math.PI) / 180;
  const sine = Math.abs(Math.sin(radians));
  const cosine = Math.abs(Math.cos(radians));
  const width = box.width * cosine + box.height * sine;
  const height = box.width * sine + box.height * cosine;
  const center = getCenter(box);
  return createBox(center.x - width / 2, center.y - height / 2, width, height);
}

export function hasOverlap(firstBox: Box, secondBox: Box): boolean {
  const first = getBounds(firstBox);
  const second = getBounds(secondBox);
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/**
 * The box, relative to `container`, in which `image` covers it without distortion. Less is cropped
 * from the top than from the bottom, because faces are usually in the upper half.
 */
export function getCoverBox(image: Size, container: Size): Box {
  const scale = Math.max(container.width / image.width, container.height / image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  return createBox((container.width - width) / 2, (container.height - height) / 3, width, height);
}

/** The smallest box that contains all `boxes`, ignoring their rotation. */
export function getUnion(boxes: Box[]): Box {
  const left = Math.min(...boxes.map(({ x }) => x));
  const top = Math.min(...boxes.map(({ y }) => y));
  const right = Math.max(...boxes.map(({ x, width }) => x + width));
  const bottom = Math.max(...boxes.map(({ y, height }) => y + height));
  return createBox(left, top, right - left, bottom - top);
}
