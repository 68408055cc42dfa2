import type { Entry, JournalFilter } from '@/types/journal';

import { getTrimester, TRIMESTER_DETAILS } from '../pregnancy/gestation';
import { getWeekOfDate, type PregnancyView } from '../pregnancy/pregnancyView';

/** `week` is `null` for the time after the week count stopped, which only "All" includes. */
export function isWeekInFilter(week: number | null, filter: JournalFilter): boolean {
  if (filter.type === 'all') return true;
  if (week === null) return false;
  return filter.type === 'week' ? week === filter.week : getTrimester(week) === filter.trimester;
}

export function filterEntries(
  view: PregnancyView,
  entries: Entry[],
  filter: JournalFilter,
): Entry[] {
  if (filter.type === 'all') return entries;
  return entries.filter((entry) => isWeekInFilter(getWeekOfDate(view, entry.date), filter));
}

/** "No entries yet", "No photos in week 14" */
export function formatEmptyTitle(pluralNoun: string, filter: JournalFilter): string {
  if (filter.type === 'all') return `No ${pluralNoun} yet`;
  if (filter.type === 'week') return `No ${pluralNoun} in week ${filter.week}`;
  return `No ${pluralNoun} in the ${TRIMESTER_DETAILS[filter.trimester].name.toLowerCase()}`;
}
