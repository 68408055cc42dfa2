import type { Point, Size } from '@/types/common';

// Gesture callbacks run on the UI thread, so the functions that they call are worklets.

/** A scale about the center of the viewport, followed by a translation. */
export interface Zoom extends Point {
  scale: number;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;
// A swipe counts as if it continued at its release velocity for this duration.
const SWIPE_PROJECTION_SECONDS = 0.2;
const MIN_SWIPE_FRACTION = 0.3;

/** The largest size with the aspect ratio of `image` that fits in `viewport`. */
export function fitSize(image: Size, viewport: Size): Size {
  const scale = Math.min(viewport.width / image.width, viewport.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}

function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Multiplies the scale by `factor`. The content at `focus`, in viewport coordinates, stays there. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, viewport: Size): Zoom {
  'worklet';
  const scale = clampNumber(zoom.scale * factor, 1, MAX_SCALE);
  const appliedFactor = scale / zoom.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return {
    scale,
    x: focusX - (focusX - zoom.x) * appliedFactor,
    y: focusY - (focusY - zoom.y) * appliedFactor,
  };
}

/** Limits the translation so that no edge of `image` moves inside the viewport. */
export function clampZoom({ scale, x, y }: Zoom, image: Size, viewport: Size): Zoom {
  'worklet';
  const maxX = Math.max(0, (image.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (image.height * scale - viewport.height) / 2);
  return { scale, x: clampNumber(x, -maxX, maxX), y: clampNumber(y, -maxY, maxY) };
}

/** The index of the page at which a horizontal swipe from `index` ends. */
export function getSwipeTargetIndex(
  swipe: { translationX: number; velocityX: number },
  { index, pageCount, pageWidth }: { index: number; pageCount: number; pageWidth: number },
): number {
  'worklet';
  const distance = swipe.translationX + swipe.velocityX * SWIPE_PROJECTION_SECONDS;
  if (Math.abs(distance) < pageWidth * MIN_SWIPE_FRACTION) return index;
  return clampNumber(index - Math.sign(distance), 0, pageCount - 1);
}
