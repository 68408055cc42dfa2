import { createSquare, expandBox, getBounds, hasOverlap, type Box } from './geometry';

// The steps of the R2 low-discrepancy sequence, which covers a rectangle evenly.
const X_STEP = 0.7548776662;
const Y_STEP = 0.569840291;
const CANDIDATE_COUNT = 320;

/** A value from 0 to 1 that depends only on `seed`, so the preview and the export are identical. */
export function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 91.7) * 4375.85) % 1;
}

interface ScatterOptions {
  /** Contains the center of every square. */
  area: Box;
  obstacles: Box[];
  minSize: number;
  maxSize: number;
  /** The smallest distance between two squares. */
  spacing: number;
}

/** Distributes slightly rotated squares over the part of `area` that has no obstacle. */
export function scatterSquares(options: ScatterOptions): Box[] {
  const { area, obstacles, minSize, maxSize, spacing } = options;
  const squares: Box[] = [];
  const occupiedBoxes = obstacles.map(getBounds);
  for (let index = 1; index <= CANDIDATE_COUNT; index += 1) {
    const square = createSquare(
      area.x + area.width * ((index * X_STEP + getNoise(index) * 0.03) % 1),
      area.y + area.height * ((index * Y_STEP) % 1),
      minSize + (maxSize - minSize) * getNoise(index + 0.3),
      50 * getNoise(index + 0.6) - 25,
    );
    const bounds = getBounds(square);
    if (occupiedBoxes.some((box) => hasOverlap(box, bounds))) continue;
    squares.push(square);
    occupiedBoxes.push(expandBox(bounds, spacing));
  }
  return squares;
}
