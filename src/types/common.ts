import { z } from 'zod/v3';

/** `YYYY-MM-DD`, with no time zone. Lexicographic order is chronological order. */
export const calendarDateSchema = z.string().date();
export type CalendarDate = z.infer<typeof calendarDateSchema>;

/** A UTC instant as written by `Date.prototype.toISOString`. */
export const timestampSchema = z.string().datetime({ precision: 3 });

/** Ids become storage keys and file names, so only the UUID syntax is accepted. */
export const idSchema = z.string().uuid();

/** Both ends are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}
