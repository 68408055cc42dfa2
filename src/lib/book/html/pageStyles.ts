import { FONT_FAMILIES } from '@/constants/theme';

import { getPageSize } from '../pageMetrics';
import { BOOK_COLORS } from '../palette';
import { PAPER_SIZES, type Paper } from '../paper';

export const HEADING_FONT = `${FONT_FAMILIES.heading}, sans-serif`;
export const BODY_FONT = `${FONT_FAMILIES.body}, sans-serif`;

/**
 * Chromium prints 1.33 px to the point. WebKit prints 1.25 and shrinks a wider document to fit, so
 * the fixed body width gives both the same layout. A page has a `min-height`, so text that is
 * taller than its estimate continues on another sheet instead of being clipped.
 */
export function buildPageStyles(paper: Paper): string {
  const { width, height } = getPageSize(paper);
  return `
@page { size: ${PAPER_SIZES[paper].width}pt ${PAPER_SIZES[paper].height}pt; margin: 0; }
* {
  box-sizing: border-box; margin: 0;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
html { background: ${BOOK_COLORS.background}; -webkit-text-size-adjust: none; }
body {
  --page-percent: ${width / 100}px; --page-height: ${height}px;
  width: ${width}px; margin: 0 auto;
  color: ${BOOK_COLORS.text}; font-family: ${HEADING_FONT}; overflow-wrap: break-word;
}
h1, h2, h3 { font-size: inherit; font-weight: normal; }
.page { position: relative; min-height: var(--page-height); background: ${BOOK_COLORS.background}; }
.page + .page { page-break-before: always; }
.user-text span { display: block; white-space: pre-wrap; }
.details { font-family: ${BODY_FONT}; }
.drawing { background-position: center; background-repeat: no-repeat; background-size: contain; }
.badge {
  flex: none; width: var(--badge-size); height: var(--badge-size);
  padding: calc(var(--badge-size) * 0.08);
  border-radius: 52% 48% 53% 47%; background: ${BOOK_COLORS.inputBackground};
}
.badge .drawing { height: 100%; }
`;
}
