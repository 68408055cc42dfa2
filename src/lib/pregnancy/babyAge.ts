import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from '@/types/common';

import { countDaysBetween } from '../dates/calendarDate';
import { formatCount } from '../text';

/** In days for two weeks, then weeks for three months, then months for two years. */
export function formatBabyAge(birthDate: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(birthDate, today);
  const monthCount = differenceInMonths(parseISO(today), parseISO(birthDate));
  if (dayCount <= 0) return 'Born today';
  if (dayCount < 14) return `${formatCount(dayCount, 'day')} old`;
  if (monthCount < 3) return `${formatCount(Math.floor(dayCount / 7), 'week')} old`;
  if (monthCount < 24) return `${formatCount(monthCount, 'month')} old`;
  return `${formatCount(Math.floor(monthCount / 12), 'year')} old`;
}
