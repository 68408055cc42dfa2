import { formatDate } from '../../dates/formatDate';
import type { JournalPage } from '../buildPages';
import type { FilledBlock } from '../fillPage';
import type { TextBlock, WeekBlock } from '../paginateEntries';
import type { SizedPhoto } from '../photoLayout';
import { renderBadge, renderDrawing, renderText, renderUserText } from './elements';

/** Data URIs by photo id. */
export type PhotoSources = Map<string, string>;

function renderWeekBlock({ summary: { week, dates, size }, variant }: WeekBlock): string {
  return `<header class="block week ${variant}">
    ${size ? renderBadge(size.drawing) : ''}
    <div class="week-text">
      <div class="week-line">
        ${renderText('h2', 'week-title', `Week ${week}`)}
        ${renderText('p', 'details', dates)}
      </div>
      ${renderText('p', 'week-size', size?.sentence ?? '')}
      ${renderText('p', 'details', size?.measurements ?? '')}
    </div>
  </header>`;
}

function renderTextBlock({ entry, text, isContinuation }: TextBlock): string {
  const date = formatDate(entry.date, 'weekday');
  return `<article class="block">
    ${renderText('p', 'entry-date', isContinuation ? `${date}, continued` : date)}
    ${renderUserText('h3', 'entry-title', isContinuation ? '' : entry.title)}
    ${renderUserText('p', 'entry-body', text)}
  </article>`;
}

function renderPhotoRow(row: SizedPhoto[], photoSources: PhotoSources): string {
  const figures = row.map(
    ({ photo, width, height }) =>
      `<figure><img alt="" width="${width}" height="${height}" src="${photoSources.get(photo.id)}"></figure>`,
  );
  return `<div class="photo-row">${figures.join('')}</div>`;
}

function renderBlock(block: FilledBlock, photoSources: PhotoSources): string {
  switch (block.type) {
    case 'week':
      return renderWeekBlock(block);
    case 'text':
      return renderTextBlock(block);
    case 'photoRows': {
      const rows = block.rows.map((row) => renderPhotoRow(row, photoSources));
      const isStack = rows.length > 1 && block.rows.every((row) => row.length === 1);
      return `<div class="block ${isStack ? 'photo-stack' : ''}">${rows.join('')}</div>`;
    }
    case 'vignette':
      return `<div class="block vignette">${renderBadge(block.drawing)}</div>`;
    case 'tailpiece':
      return `<div class="block tailpiece">${renderDrawing(block.drawing)}</div>`;
  }
}

export function renderJournalPage(
  page: JournalPage,
  pageNumber: number,
  photoSources: PhotoSources,
): string {
  return `<section class="page">
    <div class="blocks">${page.blocks.map((block) => renderBlock(block, photoSources)).join('')}</div>
    ${renderText('footer', 'page-number', `${page.chapterName} · ${pageNumber}`)}
  </section>`;
}
