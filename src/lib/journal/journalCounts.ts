import type { CalendarDate } from '@/types/common';
import type { Entry } from '@/types/journal';

import { getWeekOfDate, type PregnancyView } from '../pregnancy/pregnancyView';
import { formatCount } from '../text';

export function countPhotos(entries: Entry[]): number {
  return entries.reduce((photoCount, entry) => photoCount + entry.photos.length, 0);
}

export function formatEntryCount(entryCount: number): string {
  return formatCount(entryCount, 'entry', 'entries');
}

/** "12 entries · 31 photos" */
export function formatJournalCounts(entries: Entry[], separator = '·'): string {
  return `${formatEntryCount(entries.length)} ${separator} ${formatCount(countPhotos(entries), 'photo')}`;
}

export function countEntriesChangingWeek(
  view: PregnancyView,
  entries: Entry[],
  lmpDate: CalendarDate,
): number {
  const editedView = { ...view, lmpDate };
  return entries.filter(({ date }) => getWeekOfDate(view, date) !== getWeekOfDate(editedView, date))
    .length;
}
