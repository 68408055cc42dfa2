import escape from 'lodash/escape';

import { COLORS } from '@/constants/theme';
import type { Entry, Photo } from '@/types/journal';

import { formatDate, formatDateRange } from '../dates/formatDate';
import { getPregnancyTitle } from '../pregnancy/pregnancyTitles';
import { getWeekOfDate, type PregnancyView } from '../pregnancy/pregnancyView';
import { PHOTO_DIRECTORY } from './backupFormat';

const { background, surface, divider, text, textMuted, terracotta } = COLORS.light;

const STYLE_SHEET = `
body { max-width: 44rem; margin: 0 auto; padding: 1rem; background: ${background}; color: ${text};
  font: 1.1rem/1.6 Georgia, serif; overflow-wrap: anywhere; }
header { margin: 3rem 0 2rem; text-align: center; }
h1 { color: ${terracotta}; }
h1, h2, p { margin: 0; font-weight: normal; white-space: pre-wrap; }
small { color: ${textMuted}; }
article { margin: 1rem 0; padding: 1.25rem; background: ${surface}; border: 1px solid ${divider};
  border-radius: 1.5rem; }
img { max-width: 100%; max-height: 16rem; margin: 0.75rem 0.5rem 0 0; border-radius: 0.8rem;
  vertical-align: top; }
`;

function renderText(tagName: string, content: string): string {
  return content && `<${tagName} dir="auto">${escape(content)}</${tagName}>`;
}

function renderPhoto({ fileName }: Photo): string {
  const path = escape(`${PHOTO_DIRECTORY}${fileName}`);
  return `<a href="${path}"><img src="${path}" alt="Journal photo" loading="lazy"></a>`;
}

function renderEntry(view: PregnancyView, { date, title, body, photos }: Entry): string {
  const week = getWeekOfDate(view, date);
  const day = formatDate(date, 'weekdayWithYear');
  return `<article>
${renderText('small', week === null ? day : `${day} · Week ${week}`)}
${renderText('h2', title)}
${renderText('p', body)}
<div>${photos.map(renderPhoto).join('')}</div>
</article>`;
}

function renderPregnancy(view: PregnancyView, entries: Entry[]): string {
  const dates = view.birth
    ? `Born ${formatDate(view.birth.date, 'longWithYear')}`
    : formatDateRange(view.dateRange, 'longWithYear');
  return [
    `<header>${renderText('h1', getPregnancyTitle(view))}${renderText('small', dates)}</header>`,
    ...entries
      .filter(({ pregnancyId }) => pregnancyId === view.id)
      .map((entry) => renderEntry(view, entry)),
  ].join('\n');
}

/** A page without scripts that shows the journal from an unzipped backup. */
export function renderReadableJournal(views: PregnancyView[], entries: Entry[]): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>My Plumlet journal</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
${views.map((view) => renderPregnancy(view, entries)).join('\n')}
</body>
</html>
`;
}
