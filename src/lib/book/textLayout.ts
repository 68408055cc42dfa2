import toArray from 'lodash/toArray';

import { createWidthEstimator, type CharacterWidths } from '../textWidth';

// Android prints with JavaScript disabled, so text cannot be measured in the document. These
// widths, in em, are upper bounds for the bundled fonts and high averages for other scripts.
const CHARACTER_WIDTHS: CharacterWidths = [
  [/[ ijl.,:;!'’]/, 0.25],
  [/[ft]/, 0.35],
  [/[rsI“”]/, 0.46],
  [/[mw]/, 0.89],
  [/[a-z]/, 0.59],
  [/[MW@%#]/, 1],
  [/[!-~]/, 0.78],
  [/\t/, 2.5],
  // Accented Latin, Greek, Cyrillic, Hebrew, Arabic and Devanagari.
  [/[\u0080-\u097f]/, 0.7],
  // Chinese, Japanese and Korean.
  [/[\u2e80-\ud7af]/, 1.05],
];

const TOKEN_PATTERN = /\n|[^\S\n]+|\S+/g;
const COMPLETE_SENTENCES_PATTERN = /^[\s\S]*(?:[.!?…؟।]\s|[。！？\n])/;
/** The maximum number of lines that move to the next page, so a page ends with a sentence. */
const MAX_DEFERRED_LINE_COUNT = 3;

export const estimateTextWidth = createWidthEstimator(CHARACTER_WIDTHS);

/** Estimates the lines of `text` for a `lineWidth` in em. Joined, they equal `text`. */
export function estimateLines(text: string, lineWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  let usedWidth = 0;

  function endLine() {
    if (line !== '') lines.push(line);
    line = '';
    usedWidth = 0;
  }

  function appendToken(token: string) {
    const width = estimateTextWidth(token);
    // White space hangs past the end of a line.
    if (usedWidth + width > lineWidth && token.trim() !== '') endLine();
    line += token;
    usedWidth += width;
    if (token === '\n') endLine();
  }

  for (const token of text.match(TOKEN_PATTERN) ?? []) {
    if (estimateTextWidth(token) <= lineWidth) {
      appendToken(token);
    } else {
      endLine();
      // Unlike the spread operator, `toArray` keeps an emoji sequence together.
      toArray(token).forEach(appendToken);
    }
  }
  endLine();
  return lines;
}

/** The text of at most `lineCount` of `lines`. It ends with a sentence if one ends nearby. */
export function takeLines(lines: string[], lineCount: number): string {
  const text = lines.slice(0, lineCount).join('');
  if (lines.length <= lineCount) return text;
  const minLength = lines
    .slice(0, Math.max(1, lineCount - MAX_DEFERRED_LINE_COUNT))
    .join('').length;
  const sentences = COMPLETE_SENTENCES_PATTERN.exec(text)?.[0] ?? '';
  return sentences.length >= minLength ? sentences : text;
}
