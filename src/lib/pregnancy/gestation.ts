import type { CalendarDate, DateRange } from '@/types/common';
import type { Trimester } from '@/types/pregnancy';

import { addDays, countDaysBetween } from '../dates/calendarDate';
import { formatCount } from '../text';

export const FIRST_WEEK = 1;
export const LAST_WEEK = 40;
export const TERM_DAYS = 280;
export const MAX_DAYS_PAST_DUE = 42;

export const TRIMESTERS: readonly Trimester[] = [1, 2, 3];

export const TRIMESTER_DETAILS = {
  1: { name: 'First trimester', firstWeek: 1, lastWeek: 13 },
  2: { name: 'Second trimester', firstWeek: 14, lastWeek: 27 },
  3: { name: 'Third trimester', firstWeek: 28, lastWeek: 40 },
};

export interface GestationalAge {
  /** Days since `lmpDate`, and 0 before it. */
  totalDays: number;
  completedWeeks: number;
  remainderDays: number;
  /** `completedWeeks` clamped to 1-40. */
  week: number;
}

export function clampWeek(week: number): number {
  return Math.max(FIRST_WEEK, Math.min(LAST_WEEK, week));
}

/** The weeks from `firstWeek` to `lastWeek`, inclusive. */
export function listWeeks(firstWeek: number, lastWeek: number): number[] {
  return Array.from({ length: lastWeek - firstWeek + 1 }, (_, index) => firstWeek + index);
}

export function calculateDueDate(lmpDate: CalendarDate): CalendarDate {
  return addDays(lmpDate, TERM_DAYS);
}

export function calculateGestationalAge(lmpDate: CalendarDate, date: CalendarDate): GestationalAge {
  const totalDays = Math.max(0, countDaysBetween(lmpDate, date));
  const completedWeeks = Math.floor(totalDays / 7);
  return {
    totalDays,
    completedWeeks,
    remainderDays: totalDays % 7,
    week: clampWeek(completedWeeks),
  };
}

export function getTrimester(week: number): Trimester {
  return TRIMESTERS.find((trimester) => week <= TRIMESTER_DETAILS[trimester].lastWeek) ?? 3;
}

export function getWeekDateRange(lmpDate: CalendarDate, week: number): DateRange {
  return { startDate: addDays(lmpDate, week * 7), endDate: addDays(lmpDate, week * 7 + 6) };
}

/** "14w 2d" */
export function formatShortAge(age: GestationalAge): string {
  return `${age.completedWeeks}w ${age.remainderDays}d`;
}

/** "14 weeks and 2 days" */
export function formatLongAge({ completedWeeks, remainderDays }: GestationalAge): string {
  const weeks = formatCount(completedWeeks, 'week');
  const days = formatCount(remainderDays, 'day');
  if (completedWeeks === 0) return days;
  return remainderDays === 0 ? weeks : `${weeks} and ${days}`;
}
