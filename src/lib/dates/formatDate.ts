import type { CalendarDate, DateRange } from '@/types/common';

const DATE_STYLES = {
  /** Jan 9 */
  short: { month: 'short', day: 'numeric' },
  /** Jan 9, 2027 */
  shortWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** January 9 */
  long: { month: 'long', day: 'numeric' },
  /** January 9, 2027 */
  longWithYear: { month: 'long', day: 'numeric', year: 'numeric' },
  /** Saturday, January 9 */
  weekday: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Saturday, January 9, 2027 */
  weekdayWithYear: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  /** Sat */
  shortWeekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// Constructing a formatter costs far more than using it.
const formatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

/** Formats in the device's locale. */
export function formatDate(date: CalendarDate, style: DateStyle): string {
  formatters[style] ??= new Intl.DateTimeFormat(undefined, {
    ...DATE_STYLES[style],
    // The date picker's grid is Gregorian in every locale.
    calendar: 'gregory',
    timeZone: 'UTC',
  });
  return formatters[style].format(Date.parse(date));
}

export function formatDateRange(range: DateRange, style: DateStyle = 'short'): string {
  return `${formatDate(range.startDate, style)} – ${formatDate(range.endDate, style)}`;
}
