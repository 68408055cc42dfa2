import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod/v3';

import { calendarDateSchema, type CalendarDate } from '@/types/common';

/** Wall-clock time, `YYYY-MM-DDTHH:mm:ss`, with no time zone. */
export type LocalTime = string;

const timeOfDaySchema = z.string().time({ precision: 0 }).catch('12:00:00');

export function toLocalTime(instant: Date): LocalTime {
  return lightFormat(instant, "yyyy-MM-dd'T'HH:mm:ss");
}

/** Returns `null` for an invalid `date`. A missing or invalid `timeOfDay` becomes noon. */
export function parseLocalTime(date: string, timeOfDay?: string): LocalTime | null {
  if (!calendarDateSchema.safeParse(date).success) return null;
  return `${date}T${timeOfDaySchema.parse(timeOfDay)}`;
}

export function getLocalDate(time: LocalTime): CalendarDate {
  return time.slice(0, 10);
}

export function replaceLocalDate(time: LocalTime, date: CalendarDate): LocalTime {
  return `${date}${time.slice(10)}`;
}
