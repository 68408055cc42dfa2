import { createBox, expandBox, getCenter, type Box } from '../scene/geometry';
import {
  createCirclePath,
  createPolygonPath,
  createRectanglePath,
  createRowsPath,
  createStripesPath,
  getRotationTransform,
  listOffsets,
} from '../scene/paths';
import { getNoise } from '../scene/scatter';
import type { ShapeLayer } from '../scene/types';

export const PAPER_COLOR = '#FFFDF8';
const SHADOW_COLOR = '#7A5230';
const TAPE_HEIGHT = 52;

function rotateShapes(shapes: ShapeLayer[], box: Box): ShapeLayer[] {
  return shapes.map((shape) => ({ ...shape, transform: getRotationTransform(box) }));
}

/** Translucent outlines approximate a blurred shadow without an SVG filter. */
function createSheet(createPath: (box: Box) => string, box: Box, fill: string): ShapeLayer[] {
  const shadowPath = createPath({ ...box, y: box.y + 4 });
  const shadows = [16, 10, 4].map((strokeWidth) => ({
    d: shadowPath,
    fill: SHADOW_COLOR,
    stroke: SHADOW_COLOR,
    strokeWidth,
    opacity: 0.035,
  }));
  return [...shadows, { d: createPath(box), fill }];
}

function createTornPath({ x, y, width, height }: Box): string {
  const listEdgePoints = (edgeY: number) =>
    listOffsets(width, 13).map((offset) => ({
      x: x + offset,
      y: edgeY + 3 * Math.sin((x + offset + edgeY) / 41) + 6 * getNoise(offset + edgeY) - 3,
    }));
  return createPolygonPath([...listEdgePoints(y), ...listEdgePoints(y + height).reverse()]);
}

export function createTornPaper(box: Box, color = PAPER_COLOR): ShapeLayer[] {
  return rotateShapes(createSheet(createTornPath, box, color), box);
}

export function createDottedPaper(box: Box, color: string): ShapeLayer[] {
  const dots = {
    d: createRowsPath(expandBox(box, -26), 42),
    stroke: PAPER_COLOR,
    strokeWidth: 11,
    strokeDasharray: '0.1 42',
    opacity: 0.85,
  };
  return rotateShapes([...createTornPaper(box, color), dots], box);
}

export function createGinghamPaper(box: Box, color: string): ShapeLayer[] {
  const rows = listOffsets(box.height - 26, 52)
    .map((offset) => createRectanglePath({ ...box, y: box.y + offset, height: 26 }))
    .join('');
  const stripes = [createStripesPath(box, 52), rows].map((d) => ({
    d,
    fill: color,
    opacity: 0.36,
  }));
  return rotateShapes([...createSheet(createRectanglePath, box, PAPER_COLOR), ...stripes], box);
}

/** A print with stitched, striped paper in place of a photo. */
export function createBlankPrint(box: Box, color: string): ShapeLayer[] {
  const inset = expandBox(box, -26);
  return rotateShapes(
    [
      ...createSheet(createRectanglePath, box, PAPER_COLOR),
      { d: createRectanglePath(inset), fill: color },
      { d: createStripesPath(inset, 56), fill: PAPER_COLOR, opacity: 0.4 },
      { d: createCirclePath(expandBox(inset, -24)), fill: PAPER_COLOR },
      {
        d: createCirclePath(expandBox(inset, -40)),
        stroke: color,
        strokeWidth: 4,
        strokeDasharray: '12 14',
      },
    ],
    box,
  );
}

/** Striped tape with serrated ends, across the top edge of `print`. */
export function createTape(print: Box, color: string): ShapeLayer[] {
  const width = 90 + print.width * 0.2;
  const box = createBox(getCenter(print).x - width / 2, print.y - 24, width, TAPE_HEIGHT);
  const listEndPoints = (x: number, toothDepth: number) =>
    listOffsets(TAPE_HEIGHT, 6.5).map((offset, index) => ({
      x: x + (index % 2) * toothDepth,
      y: box.y + offset,
    }));
  const outline = [...listEndPoints(box.x, -6), ...listEndPoints(box.x + width, 6).reverse()];
  return rotateShapes(
    [
      { d: createPolygonPath(outline), fill: color, opacity: 0.9 },
      { d: createStripesPath(box, 22), fill: PAPER_COLOR, opacity: 0.3 },
    ],
    print,
  );
}
