import type { CalendarDate } from '@/types/common';

export const HOURS_PER_PERIOD = 12;

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export interface ClockTime {
  /** From 0 to 23. */
  hour: number;
  minute: number;
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** `text` is `HH:mm`. */
export function parseTime(text: string): ClockTime {
  return { hour: Number(text.slice(0, 2)), minute: Number(text.slice(3)) };
}

export function serializeTime({ hour, minute }: ClockTime): string {
  return `${padNumber(hour)}:${padNumber(minute)}`;
}

export function formatHour(hour: number, uses24HourClock: boolean): string {
  return uses24HourClock ? padNumber(hour) : String(hour % HOURS_PER_PERIOD || HOURS_PER_PERIOD);
}

export function formatTime(time: ClockTime, uses24HourClock: boolean): string {
  const text = `${formatHour(time.hour, uses24HourClock)}:${padNumber(time.minute)}`;
  if (uses24HourClock) return text;
  return `${text} ${time.hour < HOURS_PER_PERIOD ? 'AM' : 'PM'}`;
}

/** "every Thursday": each week starts on the weekday of `lmpDate`. */
export function formatRecurrence(lmpDate: CalendarDate): string {
  return `every ${WEEKDAYS[new Date(lmpDate).getUTCDay()]}`;
}
