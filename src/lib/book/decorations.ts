import type { IllustrationName } from '@/constants/illustrations';
import type { SizeThemeId } from '@/types/settings';

import { getInterfaceDrawing, getWeekDrawing, type Drawing } from './drawings';

/** Lengths are percentages of the page width. `x` and `y` are from center to center. */
export interface Decoration {
  drawing: Drawing;
  x: number;
  y: number;
  size: number;
  /** Clockwise, in degrees. */
  rotation: number;
}

export const WREATH_RADIUS = 35;

const WREATH_WEEKS = [13, 14, 7, 16, 10, 19, 24, 39, 11, 17, 33, 40];

/** Spaces `drawings` evenly on a circle, clockwise from the top. */
function buildWreath(drawings: Drawing[], size: number): Decoration[] {
  return drawings.map((drawing, index) => {
    const angle = (2 * Math.PI * index) / drawings.length;
    const x = WREATH_RADIUS * Math.sin(angle);
    const y = -WREATH_RADIUS * Math.cos(angle);
    return { drawing, x, y, size, rotation: 0 };
  });
}

export function buildSizeWreath(themeId: SizeThemeId): Decoration[] {
  const drawings = WREATH_WEEKS.map((week) => getWeekDrawing(themeId, week));
  return buildWreath(drawings, 16.5);
}

export function buildLeafWreath(): Decoration[] {
  const drawings = Array<Drawing>(12).fill(getInterfaceDrawing('leaf-sprig'));
  // The sprig is drawn at 45 degrees, so this rotation makes it tangent to the circle.
  return buildWreath(drawings, 16).map((decoration, index) => ({
    ...decoration,
    rotation: 45 + (360 * index) / drawings.length,
  }));
}

/** The lower half of the leaf wreath. */
export function buildLeafGarland(): Decoration[] {
  return buildLeafWreath().filter(({ y }) => Math.round(y) >= 0);
}

/** Puts a small star after each of the drawings `names`. */
export function buildStarWreath(names: IllustrationName[]): Decoration[] {
  const star = getInterfaceDrawing('star');
  const drawings = names.flatMap((name) => [getInterfaceDrawing(name), star]);
  return buildWreath(drawings, 20).map((decoration) =>
    decoration.drawing === star ? { ...decoration, size: 7 } : decoration,
  );
}

/** One drawing at the top of the circle. */
export function buildEmblem(name: IllustrationName): Decoration {
  return { drawing: getInterfaceDrawing(name), x: 0, y: -32, size: 36, rotation: 0 };
}

export function buildBunting(): Decoration[] {
  const drawing = getInterfaceDrawing('bunting');
  return [-28.6, 0, 28.6].map((x) => ({ drawing, x, y: -53, size: 30, rotation: 0 }));
}
