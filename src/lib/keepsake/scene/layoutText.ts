import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';

import { createBox, type Box } from './geometry';
import { estimateTextWidth } from './textWidth';
import type { FontRole, TextLayer } from './types';

/** `fontSize` is the maximum. A newline forces a break. Empty text takes no space. */
export interface Paragraph extends Pick<TextLayer, 'font' | 'fontSize' | 'color'> {
  text: string | undefined;
}

type Line = Paragraph & { text: string };

const LINE_HEIGHTS: Record<FontRole, number> = { heading: 1.08, body: 1.36 };
/** The descenders of the heading font extend this far below its line, in em. */
const DESCENDER_GAP = 0.16;
/** Font sizes shrink toward this size, so large text shrinks more than small text. */
const SMALL_FONT_SIZE = 18;
const SHRINK_STEP_COUNT = 30;
/** A line that would shrink below this fraction of its font size is split instead. */
const MIN_SINGLE_LINE_SCALE = 0.72;
// A space, or the position before an ideograph, a kana or a Hangul syllable.
const BREAK_PATTERN = /[ \u3041-\u3096\u30a1-\u30fa\u4e00-\u9fff\uac00-\ud7af]/g;

function getMaxWidth(lines: string[], font: FontRole): number {
  return Math.max(...lines.map((line) => estimateTextWidth(line, font)));
}

/** The two lines of the most similar width, or one line when `text` has no break position. */
function splitText(text: string, font: FontRole): string[] {
  const splits = [...text.matchAll(BREAK_PATTERN)].map(({ index }) => [
    text.slice(0, index).trim(),
    text.slice(index).trim(),
  ]);
  return minBy([[text], ...splits], (lines) => getMaxWidth(lines, font)) ?? [text];
}

function breakLines(paragraph: Line, width: number): string[] {
  const { font, fontSize } = paragraph;
  return paragraph.text.split('\n').flatMap((line) => {
    if (estimateTextWidth(line, font) * fontSize * MIN_SINGLE_LINE_SCALE <= width) return line;
    const halves = splitText(line, font);
    if (halves.length === 1) return line;
    return halves.flatMap((text) => breakLines({ ...paragraph, text }, width));
  });
}

function fitToWidth(paragraph: Line, width: number): Line[] {
  const lines = breakLines(paragraph, width);
  const fontSize = Math.min(paragraph.fontSize, width / getMaxWidth(lines, paragraph.font));
  return lines.map((text) => ({ ...paragraph, text, fontSize }));
}

function getTotalHeight(lines: Line[]): number {
  return sumBy(lines, ({ text, font, fontSize }) => {
    const gap = font === 'heading' && /[gjpqy,]/.test(text) ? DESCENDER_GAP : 0;
    return fontSize * (LINE_HEIGHTS[font] + gap);
  });
}

function shrinkParagraph(paragraph: Line, step: number): Line {
  const reduction = ((paragraph.fontSize - SMALL_FONT_SIZE) * step) / SHRINK_STEP_COUNT;
  return { ...paragraph, fontSize: paragraph.fontSize - reduction };
}

function fitToBox(paragraphs: Line[], { width, height }: Box): Line[] {
  let lines: Line[] = [];
  for (let step = 0; step <= SHRINK_STEP_COUNT; step += 1) {
    lines = paragraphs.flatMap((paragraph) => fitToWidth(shrinkParagraph(paragraph, step), width));
    if (getTotalHeight(lines) <= height) break;
  }
  return lines;
}

/**
 * Breaks and shrinks `paragraphs` to fit `box`, centered vertically. The platform never wraps the
 * resulting lines, so they are the same at every scale.
 */
export function layoutText(
  paragraphs: Paragraph[],
  box: Box,
  align: TextLayer['align'] = 'center',
): TextLayer[] {
  const filledParagraphs = paragraphs.filter((paragraph): paragraph is Line => !!paragraph.text);
  const lines = fitToBox(filledParagraphs, box);
  const top = box.y + (box.height - getTotalHeight(lines)) / 2;

  return lines.map((line, index) => {
    const width = estimateTextWidth(line.text, line.font) * line.fontSize;
    const x = align === 'left' ? box.x : box.x + (box.width - width) / 2;
    const y = top + getTotalHeight(lines.slice(0, index));
    return { ...line, align, box: createBox(x, y, width, line.fontSize * LINE_HEIGHTS[line.font]) };
  });
}
