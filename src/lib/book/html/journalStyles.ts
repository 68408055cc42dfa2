import {
  BLOCK_GAP,
  BODY_TEXT,
  DATE_TEXT,
  ORNAMENT_SIZES,
  PAGE_PADDING,
  PHOTO_FRAME_WIDTH,
  PHOTO_GAP,
  TITLE_TEXT,
  WEEK_HEADING_HEIGHTS,
  type TextStyle,
} from '../pageMetrics';
import { BOOK_COLORS, PANEL_COLORS } from '../palette';
import { BODY_FONT, HEADING_FONT } from './pageStyles';

function formatFont({ fontSize, lineHeight }: TextStyle, fontFamily: string): string {
  return `${fontSize}px/${lineHeight}px ${fontFamily}`;
}

// Photo frames have a border and no shadow, because some PDF viewers draw a blur as a gray box.
export const JOURNAL_STYLES = `
.blocks {
  display: flex; flex-direction: column; min-height: var(--page-height);
  padding: ${PAGE_PADDING.top}px ${PAGE_PADDING.horizontal}px;
}
.block + .block { margin-top: ${BLOCK_GAP}px; }
.page-number {
  position: absolute; bottom: 32px; width: 100%;
  font-size: 15px; text-align: center; color: ${BOOK_COLORS.textMuted};
}

.week { display: flex; align-items: center; }
.blocks .badge { background: ${PANEL_COLORS.amber}; }
.week .details { font-size: 15px; line-height: 22px; color: ${BOOK_COLORS.textMuted}; }
.week-text { flex: 1; min-width: 0; max-width: 100%; }
.week-title { font-size: 52px; line-height: 62px; }
.week-size { font-size: 24px; line-height: 29px; color: ${BOOK_COLORS.terracotta}; }
.plain .week-line, .illustrated .week-line {
  display: flex; align-items: baseline; justify-content: space-between;
  margin-bottom: 8px; border-bottom: 2px dashed ${BOOK_COLORS.outline};
}
.plain { height: ${WEEK_HEADING_HEIGHTS.plain}px; }
.plain + .block { margin-top: ${BLOCK_GAP / 3}px; }
.illustrated { --badge-size: ${WEEK_HEADING_HEIGHTS.illustrated}px; height: var(--badge-size); }
.illustrated .badge { margin-right: 26px; }
.featured {
  --badge-size: 370px;
  flex-direction: column; height: ${WEEK_HEADING_HEIGHTS.featured}px; text-align: center;
}
.featured .week-line { margin: 12px 0 8px; }

.entry-date { font: ${formatFont(DATE_TEXT, BODY_FONT)}; color: ${BOOK_COLORS.teal}; }
.entry-title { font: ${formatFont(TITLE_TEXT, HEADING_FONT)}; }
.entry-body { font: ${formatFont(BODY_TEXT, BODY_FONT)}; }
.featured ~ article, .vignette ~ article { text-align: center; }
.vignette ~ article:last-child { margin-bottom: auto; }

.photo-row { display: flex; justify-content: center; page-break-inside: avoid; }
.photo-row + .photo-row { margin-top: ${PHOTO_GAP}px; }
.photo-stack .photo-row:nth-child(odd) { justify-content: flex-start; }
.photo-stack .photo-row:nth-child(even) { justify-content: flex-end; }
figure {
  --tape: rgba(160, 210, 198, 0.85);
  position: relative; padding: ${PHOTO_FRAME_WIDTH - 1}px; transform: rotate(-0.8deg);
  border: 1px solid ${BOOK_COLORS.outline}; background: ${BOOK_COLORS.surface};
}
figure + figure { margin-left: ${PHOTO_GAP}px; }
.photo-row:nth-child(odd) figure:nth-child(even), .photo-row:nth-child(even) figure:nth-child(odd) {
  --tape: rgba(240, 208, 140, 0.85);
  transform: rotate(0.8deg);
}
figure::after {
  content: ''; position: absolute; top: -11px; left: 50%; width: 76px; height: 22px;
  margin-left: -38px; background: var(--tape); transform: rotate(-2deg);
}
figure img { display: block; }

.vignette { --badge-size: ${ORNAMENT_SIZES.vignette}px; margin: auto auto 0; }
.tailpiece { display: flex; flex-grow: 1; align-items: center; justify-content: center; }
.tailpiece .drawing {
  width: ${ORNAMENT_SIZES.tailpiece}px; height: ${ORNAMENT_SIZES.tailpiece}px;
  transform: rotate(45deg);
}
`;
