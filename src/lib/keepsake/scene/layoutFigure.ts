import type { Figure } from '../content';
import { createBox, createSquare, getCenter, type Box } from './geometry';
import { layoutText, type Paragraph } from './layoutText';
import type { DrawingLayer, ShapeLayer, TextColors, TextLayer } from './types';

interface FigureLayers {
  drawings: DrawingLayer[];
  texts: TextLayer[];
  shapes: ShapeLayer[];
}

/** The boxes of a figure's drawings and arrow, and its text. */
interface Arrangement {
  drawingBoxes: Box[];
  arrowBox?: Box;
  texts: TextLayer[];
}

const REGULAR_TYPOGRAPHY = { overline: 48, label: 96, detail: 38, detailFont: 'body' } as const;
const GROWTH_TYPOGRAPHY = { ...REGULAR_TYPOGRAPHY, overline: 42, label: 62 };
// The heading font is narrower, so a long detail stays legible.
const COMPACT_TYPOGRAPHY = { overline: 32, label: 64, detail: 36, detailFont: 'heading' } as const;
const MIN_REGULAR_ROW_WIDTH = 450;
const GAP = 18;
const ARROW_HEIGHT = 34;
/** The size of the earlier of two drawings, relative to the later one. */
const EARLIER_DRAWING_SCALE = 0.66;

function getMaxTextWidth(paragraphs: Paragraph[], box: Box): number {
  return Math.max(...layoutText(paragraphs, box).map((text) => text.box.width));
}

/** The drawing to the left of the text, centered together. */
function arrangeRow(paragraphs: Paragraph[], box: Box): Arrangement {
  const size = Math.min(box.height, box.width * 0.38);
  const textBox = { ...box, width: box.width - size - GAP };
  const left = box.x + (textBox.width - getMaxTextWidth(paragraphs, textBox)) / 2;
  return {
    drawingBoxes: [createSquare(left + size / 2, getCenter(box).y, size)],
    texts: layoutText(paragraphs, { ...textBox, x: left + size + GAP }, 'left'),
  };
}

/** The drawing above the text. */
function arrangeColumn(paragraphs: Paragraph[], box: Box): Arrangement {
  const size = Math.min(box.width, box.height * 0.52);
  const textBox = createBox(box.x, box.y + size + GAP, box.width, box.height - size - GAP);
  return {
    drawingBoxes: [createSquare(getCenter(box).x, box.y + (size + GAP) / 2, size)],
    texts: layoutText(paragraphs, textBox),
  };
}

/** The text between a small and a large drawing, with an arrow beneath it. */
function arrangeGrowthRow(paragraphs: Paragraph[], box: Box): Arrangement {
  const size = Math.min(box.height, box.width * 0.26);
  const earlierSize = size * EARLIER_DRAWING_SCALE;
  const maxTextWidth = box.width - size - earlierSize - 2 * GAP;
  const textBox = createBox(
    box.x + earlierSize + GAP,
    box.y,
    maxTextWidth,
    box.height - ARROW_HEIGHT,
  );
  const textWidth = getMaxTextWidth(paragraphs, textBox);
  const textLeft = getCenter(textBox).x - textWidth / 2;
  const centerY = getCenter(box).y;
  return {
    drawingBoxes: [
      createSquare(
        textLeft - GAP - earlierSize / 2,
        centerY + (size - earlierSize) / 3,
        earlierSize,
      ),
      createSquare(textLeft + textWidth + GAP + size / 2, centerY, size),
    ],
    arrowBox: createBox(textLeft, box.y + textBox.height, textWidth, ARROW_HEIGHT),
    texts: layoutText(paragraphs, textBox),
  };
}

/** A small and a large drawing side by side, above an arrow and the text. */
function arrangeGrowthColumn(paragraphs: Paragraph[], box: Box): Arrangement {
  const size = box.width / (1 + EARLIER_DRAWING_SCALE);
  const earlierSize = box.width - size;
  const baseline = box.y + size;
  const textTop = baseline + ARROW_HEIGHT;
  return {
    drawingBoxes: [
      createBox(box.x, baseline - earlierSize, earlierSize, earlierSize),
      createBox(box.x + earlierSize, baseline - size, size, size),
    ],
    arrowBox: createBox(box.x + earlierSize / 2, baseline, box.width / 2, ARROW_HEIGHT),
    texts: layoutText(
      paragraphs,
      createBox(box.x, textTop, box.width, box.y + box.height - textTop),
    ),
  };
}

function arrangeFigure(drawingCount: number, paragraphs: Paragraph[], box: Box): Arrangement {
  const isWide = box.width > box.height;
  if (drawingCount === 0) return { drawingBoxes: [], texts: layoutText(paragraphs, box) };
  if (drawingCount === 1)
    return isWide ? arrangeRow(paragraphs, box) : arrangeColumn(paragraphs, box);
  return isWide ? arrangeGrowthRow(paragraphs, box) : arrangeGrowthColumn(paragraphs, box);
}

function getTypography(drawingCount: number, { width, height }: Box) {
  if (drawingCount === 2) return GROWTH_TYPOGRAPHY;
  const isNarrowRow = drawingCount === 1 && width > height && width < MIN_REGULAR_ROW_WIDTH;
  return isNarrowRow ? COMPACT_TYPOGRAPHY : REGULAR_TYPOGRAPHY;
}

/** A dotted curve that points to the right. */
function createArrow({ x, y, width, height }: Box, color: string): ShapeLayer[] {
  const style = { stroke: color, strokeWidth: 4.5 };
  return [
    {
      ...style,
      d: `M${x} ${y + 8}q${width / 2} ${height} ${width - 6} 2`,
      strokeDasharray: '1 12',
    },
    { ...style, d: `M${x + width - 18} ${y + 2}l18 7l-13 14` },
  ];
}

/** Lays out `figure` along the longer side of `box`. */
export function layoutFigure(figure: Figure, box: Box, colors: TextColors): FigureLayers {
  const { illustrations } = figure;
  const typography = getTypography(illustrations.length, box);
  const paragraphs: Paragraph[] = [
    {
      text: figure.overline,
      font: 'heading',
      fontSize: typography.overline,
      color: colors.overline,
    },
    { text: figure.label, font: 'heading', fontSize: typography.label, color: colors.label },
    {
      text: figure.detail,
      font: typography.detailFont,
      fontSize: typography.detail,
      color: colors.detail,
    },
  ];
  const { drawingBoxes, arrowBox, texts } = arrangeFigure(illustrations.length, paragraphs, box);
  return {
    drawings: illustrations.map((illustration, index) => ({
      illustration,
      box: drawingBoxes[index] ?? box,
    })),
    texts,
    shapes: arrowBox ? createArrow(arrowBox, colors.overline) : [],
  };
}
