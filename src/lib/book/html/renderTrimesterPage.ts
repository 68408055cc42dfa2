import type { TrimesterPage } from '../buildPages';
import type { WeekSize } from '../weekSummary';
import { renderBadge, renderDrawing, renderText } from './elements';

const MAX_ROW_COUNT = 3;

/** The rows are symmetric: 13 weeks give 4, 5 and 4, and 14 weeks give 5, 4 and 5. */
function splitIntoRows(sizes: WeekSize[]): WeekSize[][] {
  const rowCount = Math.min(MAX_ROW_COUNT, Math.ceil(sizes.length / 2));
  const getStartIndex = (rowIndex: number) => Math.round((rowIndex * sizes.length) / rowCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    sizes.slice(getStartIndex(rowIndex), getStartIndex(rowIndex + 1)),
  );
}

function renderSize({ week, drawing, caption }: WeekSize): string {
  return `<div class="size">
    ${renderBadge(drawing)}
    ${renderText('p', 'size-week', `Week ${week}`)}
    ${renderText('p', 'size-caption', caption)}
  </div>`;
}

export function renderTrimesterPage(page: TrimesterPage): string {
  const rows = splitIntoRows(page.sizes).map(
    (sizes) => `<div class="size-row">${sizes.map(renderSize).join('')}</div>`,
  );
  return `<section class="page trimester-page ${page.tone}">
    <div class="panel row-count-${rows.length}">
      <header>
        ${renderDrawing(page.drawing)}
        ${renderText('h1', 'title', page.title)}
        ${renderText('p', 'details', page.dates)}
      </header>
      ${rows.join('')}
    </div>
  </section>`;
}
