import type { Entry, JournalFilter } from '@/types/journal';
import type { Birth, Trimester } from '@/types/pregnancy';

import { FIRST_WEEK, getTrimester, listWeeks, TRIMESTER_DETAILS } from '../pregnancy/gestation';
import { getWeekOfDate, type PregnancyView } from '../pregnancy/pregnancyView';
import { isWeekInFilter } from './filterEntries';

export type TimelineRow =
  | { type: 'trimester'; trimester: Trimester }
  | { type: 'week'; week: number }
  | { type: 'entry'; entry: Entry }
  | { type: 'emptyWeek'; week: number }
  | { type: 'emptyJournal'; week: number; filter: JournalFilter }
  | { type: 'dueDate' }
  | { type: 'birth'; birth: Birth }
  | { type: 'uncountedHeader' };

/** The key `null` holds the entries from after the week count stopped. */
export function groupEntriesByWeek(
  view: PregnancyView,
  entries: Entry[],
): Map<number | null, Entry[]> {
  const entriesByWeek = new Map<number | null, Entry[]>();
  for (const entry of entries) {
    const week = getWeekOfDate(view, entry.date);
    const weekEntries = entriesByWeek.get(week) ?? [];
    weekEntries.push(entry);
    entriesByWeek.set(week, weekEntries);
  }
  return entriesByWeek;
}

function buildEntryRows(entries: Entry[]): TimelineRow[] {
  return entries.map((entry) => ({ type: 'entry', entry }));
}

function buildClosingRows(view: PregnancyView, uncountedEntries: Entry[]): TimelineRow[] {
  const entryRows = buildEntryRows(uncountedEntries);
  if (view.birth) return [{ type: 'birth', birth: view.birth }, ...entryRows];
  if (!view.isQuiet) return [{ type: 'dueDate' }];
  return entryRows.length > 0 ? [{ type: 'uncountedHeader' }, ...entryRows] : [];
}

/** Every week in `filter`, with its entries or a placeholder. `entries` are already filtered. */
export function buildTimelineRows(
  view: PregnancyView,
  entries: Entry[],
  filter: JournalFilter,
): TimelineRow[] {
  const entriesByWeek = groupEntriesByWeek(view, entries);
  const weeks = listWeeks(FIRST_WEEK, view.lastTimelineWeek).filter((week) =>
    isWeekInFilter(week, filter),
  );
  const initialWeek = weeks.includes(view.lastReachedWeek) ? view.lastReachedWeek : weeks[0];
  const rows: TimelineRow[] = [];

  for (const week of weeks) {
    const trimester = getTrimester(week);
    if (filter.type !== 'week' && week === TRIMESTER_DETAILS[trimester].firstWeek) {
      rows.push({ type: 'trimester', trimester });
    }
    rows.push({ type: 'week', week });

    const weekEntries = entriesByWeek.get(week);
    if (weekEntries) rows.push(...buildEntryRows(weekEntries));
    else if (entries.length === 0 && week === initialWeek)
      rows.push({ type: 'emptyJournal', week, filter });
    else rows.push({ type: 'emptyWeek', week });
  }
  if (filter.type === 'all') rows.push(...buildClosingRows(view, entriesByWeek.get(null) ?? []));
  return rows;
}

/** Only the weeks that contain one of `entries`. */
export function buildSearchRows(view: PregnancyView, entries: Entry[]): TimelineRow[] {
  return [...groupEntriesByWeek(view, entries)].flatMap(([week, weekEntries]) =>
    week === null
      ? buildClosingRows(view, weekEntries)
      : [{ type: 'week', week }, ...buildEntryRows(weekEntries)],
  );
}

function isHeaderRow(row: TimelineRow | undefined): boolean {
  return row !== undefined && ['trimester', 'week', 'birth', 'uncountedHeader'].includes(row.type);
}

/**
 * The row of `entryId` or of an archived journal's first entry, else the current week, else the
 * first row. The headers directly above that row are included.
 */
export function findInitialRowIndex(
  view: PregnancyView,
  rows: TimelineRow[],
  entryId?: string,
): number {
  const candidateIndexes = [
    rows.findIndex((row) => row.type === 'entry' && (view.isArchived || row.entry.id === entryId)),
    rows.findIndex((row) => row.type === 'week' && row.week === view.lastReachedWeek),
  ];
  let index = candidateIndexes.find((candidate) => candidate >= 0) ?? 0;
  while (isHeaderRow(rows[index - 1])) index -= 1;
  return index;
}

export function getRowKey(row: TimelineRow): string {
  if (row.type === 'entry') return row.entry.id;
  if (row.type === 'trimester') return `trimester:${row.trimester}`;
  return 'week' in row ? `${row.type}:${row.week}` : row.type;
}
