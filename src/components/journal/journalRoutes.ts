import { router } from 'expo-router';

import { getWeekDateRange } from '@/lib/pregnancy/gestation';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';
import type { CalendarDate } from '@/types/common';
import type { Trimester } from '@/types/pregnancy';

export function openNewEntry(date?: CalendarDate): void {
  router.navigate({ pathname: '/editor', params: date ? { date } : {} });
}

/** The entry's date is today in the current week, and the week's first day in any other. */
export function openNewEntryInWeek(view: PregnancyView, week: number): void {
  if (week === view.countdown?.age.week) openNewEntry();
  else openNewEntry(getWeekDateRange(view.lmpDate, week).startDate);
}

export function openEntryEditor(entryId: string): void {
  router.navigate({ pathname: '/editor', params: { entryId } });
}

export function openKeepsake(
  pregnancyId: string,
  scope: { week: number } | { trimester: Trimester } | { birth: 'true' },
): void {
  router.navigate({ pathname: '/keepsake', params: { pregnancyId, ...scope } });
}

export function openBook(pregnancyId: string): void {
  router.navigate({ pathname: '/book', params: { pregnancyId } });
}

export const IMPORT_ACTION = {
  label: 'Import photos',
  icon: 'download',
  onPress: () => router.navigate('/import'),
} as const;
