import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

import type { CalendarDate, DateRange } from '@/types/common';

// `Date.parse` reads a date-only string as UTC, where every day has the same length. The arithmetic
// here therefore depends on neither the time zone nor daylight saving.

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  const instant = new Date(date);
  instant.setUTCMonth(instant.getUTCMonth() + monthOffset, 1);
  return instant.toISOString().slice(0, 10);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** The day of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

export function isDateInRange(date: CalendarDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

export function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}

export function clampDate(date: CalendarDate, range: DateRange): CalendarDate {
  return date > range.endDate ? range.endDate : getLaterDate(date, range.startDate);
}
