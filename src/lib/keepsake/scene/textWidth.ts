import { createWidthEstimator } from '../../textWidth';
import type { FontRole } from './types';

// Advance widths in em, from the two bundled fonts. The first matching class applies.
const CHARACTER_CLASSES = [
  { pattern: /[\u0300-\u036f\u200d\ufe0f]/, heading: 0, body: 0 },
  { pattern: /[ ijl.,:;!'’·]/, heading: 0.25, body: 0.24 },
  { pattern: /[ftrI1-]/, heading: 0.38, body: 0.42 },
  { pattern: /[mMWQ%&@]/, heading: 0.68, body: 0.92 },
  { pattern: /w/, heading: 0.46, body: 0.79 },
  { pattern: /[a-zà-ÿ]/, heading: 0.43, body: 0.57 },
  { pattern: /\d/, heading: 0.47, body: 0.62 },
  { pattern: /[\u0021-\u024f–]/, heading: 0.56, body: 0.73 },
  // Greek, Cyrillic, Hebrew, Arabic, Indic scripts and Thai, in the system font.
  { pattern: /[\u0370-\u1fff]/, heading: 0.75, body: 0.75 },
  // Chinese, Japanese and Korean.
  { pattern: /[\u3000-\ud7af]/, heading: 1, body: 1 },
];

function createFontEstimator(font: FontRole) {
  return createWidthEstimator(CHARACTER_CLASSES.map((widths) => [widths.pattern, widths[font]]));
}

const ESTIMATORS = { heading: createFontEstimator('heading'), body: createFontEstimator('body') };

/** The approximate width of `text` in em. */
export function estimateTextWidth(text: string, font: FontRole): number {
  return ESTIMATORS[font](text);
}
