import { BOOK_COLORS, PANEL_COLORS, type PanelTone } from '../palette';
import { TITLE_PAGE_LINE_HEIGHT, TITLE_PAGE_METRICS as METRICS } from '../titlePageMetrics';
import { BODY_FONT } from './pageStyles';
import { formatPageLength } from './renderTitlePage';

const TONE_RULES = (Object.keys(PANEL_COLORS) as PanelTone[]).map(
  (tone) => `.${tone} { --tone: ${BOOK_COLORS[tone]}; --panel: ${PANEL_COLORS[tone]}; }`,
);

/** For the title pages and the trimester pages. */
export const DIVIDER_STYLES = `
${TONE_RULES.join('\n')}
.panel {
  position: absolute; inset: ${formatPageLength(METRICS.panelInset)};
  border-radius: ${formatPageLength(METRICS.panelRadius)}; background: var(--panel);
}
.title-page, .trimester-page { text-align: center; line-height: ${TITLE_PAGE_LINE_HEIGHT}; }

.title-page .drawing, .circle { position: absolute; top: 50%; left: 50%; }
.circle {
  display: flex; flex-direction: column; align-items: center; justify-content: center;
  width: ${formatPageLength(METRICS.circleSize)}; height: ${formatPageLength(METRICS.circleSize)};
  margin: ${formatPageLength(-METRICS.circleSize / 2)};
  border-radius: 50%; background: ${BOOK_COLORS.inputBackground};
}
.circle .caption {
  font-size: ${formatPageLength(METRICS.captionFontSize)}; color: ${BOOK_COLORS.terracotta};
}
.circle .title { width: ${formatPageLength(METRICS.titleWidth)}; }
.subtitles {
  position: absolute; top: 50%; width: 100%; margin-top: ${formatPageLength(METRICS.subtitleOffset)};
}
.subtitle { font-size: ${formatPageLength(METRICS.subtitleFontSize)}; color: var(--tone); }
.subtitles .details { font-size: ${formatPageLength(METRICS.detailsFontSize)}; }

.trimester-page .panel {
  display: flex; flex-direction: column; justify-content: space-evenly; padding: 16px 0;
}
.trimester-page header .drawing { height: 150px; }
.trimester-page .title { font-size: 68px; color: var(--tone); }
.trimester-page .details { font-size: 18px; }
.row-count-1 { --badge-size: 300px; --caption-size: 22px; }
.row-count-2 { --badge-size: 210px; --caption-size: 18px; }
.row-count-3 { --badge-size: 118px; --caption-size: 13px; }
.size-row { display: flex; justify-content: center; }
.size { width: var(--badge-size); margin: 0 calc(var(--badge-size) * 0.07); }
.size-week { margin-top: 4px; font-size: calc(var(--caption-size) * 1.6); color: var(--tone); }
.size-caption { font-family: ${BODY_FONT}; font-size: var(--caption-size); }
`;
