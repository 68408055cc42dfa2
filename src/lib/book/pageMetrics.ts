import type { Size } from '@/types/common';

import { PAPER_SIZES, type Paper } from './paper';

// The pagination and the style sheet share these lengths, which are in CSS pixels.

export interface TextStyle {
  fontSize: number;
  lineHeight: number;
}

/** Text that exceeds its estimate can take the part of `bottom` that exceeds `top`. */
export const PAGE_PADDING = { top: 56, bottom: 84, horizontal: 68 };
export const DATE_TEXT: TextStyle = { fontSize: 15, lineHeight: 22 };
export const TITLE_TEXT: TextStyle = { fontSize: 32, lineHeight: 46 };
export const BODY_TEXT: TextStyle = { fontSize: 18, lineHeight: 29 };
export const WEEK_HEADING_HEIGHTS = { plain: 72, illustrated: 150, featured: 540 };
/** Between two blocks of a page. */
export const BLOCK_GAP = 30;
export const MIN_PHOTO_ROW_HEIGHT = 270;
export const PHOTO_GAP = 22;
export const PHOTO_FRAME_WIDTH = 10;
export const ORNAMENT_SIZES = { vignette: 340, tailpiece: 130 };

const PIXELS_PER_POINT = 96 / 72;
// Each engine rounds the paper height differently, and one pixel of overflow adds a blank page.
const ROUNDING_TOLERANCE = 3;

export function getPageSize(paper: Paper): Size {
  const { width, height } = PAPER_SIZES[paper];
  return {
    width: Math.floor(width * PIXELS_PER_POINT),
    height: Math.floor(height * PIXELS_PER_POINT) - ROUNDING_TOLERANCE,
  };
}

export function getContentSize(paper: Paper): Size {
  const { width, height } = getPageSize(paper);
  return {
    width: width - 2 * PAGE_PADDING.horizontal,
    height: height - PAGE_PADDING.top - PAGE_PADDING.bottom,
  };
}
