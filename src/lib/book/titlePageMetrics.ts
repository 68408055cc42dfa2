import { WREATH_RADIUS } from './decorations';
import { estimateLines, estimateTextWidth } from './textLayout';

/** Percentages of the page width, shared by the printed page and the cover preview. */
export const TITLE_PAGE_METRICS = {
  panelInset: 3,
  panelRadius: 3.5,
  circleSize: 2 * WREATH_RADIUS,
  titleWidth: 48,
  captionFontSize: 5.4,
  /** From the center of the page to the top of the subtitle. */
  subtitleOffset: 46.5,
  subtitleFontSize: 4.6,
  detailsFontSize: 2.9,
};

/** In em. */
export const TITLE_PAGE_LINE_HEIGHT = 1.3;

const MAX_TITLE_HEIGHT = 28;
const TITLE_FONT_SIZES = [18, 15, 12, 10, 8, 6.5, 5.2];
const MIN_TITLE_FONT_SIZE = 4.4;

/** The largest font size at which `title` fits in the circle without a break inside a word. */
export function getTitleFontSize(title: string): number {
  const longestWordWidth = Math.max(...title.split(' ').map(estimateTextWidth));
  const fontSize = TITLE_FONT_SIZES.find((size) => {
    const lineWidth = TITLE_PAGE_METRICS.titleWidth / size;
    const height = estimateLines(title, lineWidth).length * size * TITLE_PAGE_LINE_HEIGHT;
    return longestWordWidth <= lineWidth && height <= MAX_TITLE_HEIGHT;
  });
  return fontSize ?? MIN_TITLE_FONT_SIZE;
}
