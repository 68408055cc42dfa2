import { parseLocalTime, toLocalTime, type LocalTime } from './localTime';

// 20220121 or 2022-01-21. Only HHmmss or HHmmssSSS can follow it without a separator.
const YEAR_FIRST_PATTERN = /(?:^|\D)(20\d\d)([-_.]?)(\d\d)\2(\d\d)(?=(?:\d{6}|\d{9})?(?!\d))(.*)/;
// Telegram's chat export. In any other name, day-first and month-first are indistinguishable.
const DAY_FIRST_PATTERN = /@(\d\d)-(\d\d)-(20\d\d)(.*)/;
// Facebook and WeChat use Unix time in milliseconds.
const UNIX_TIME_PATTERN = /^(?:FB_IMG_|mmexport|wx_camera_)(\d{13})(?!\d)/;
const TIME_PATTERN = /^(?: at |[-_ T])?(\d\d?)[-_.:]?(\d\d)[-_.:]?(\d\d)(?:\s?([AP])M)?/i;
const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/i;

function parseTimeOfDay(text = ''): string | undefined {
  const match = TIME_PATTERN.exec(text);
  if (!match) return undefined;
  const [, hourText, minute, second, meridiem] = match;
  const hourOffset = meridiem?.toUpperCase() === 'P' ? 12 : 0;
  const hour = meridiem ? (Number(hourText) % 12) + hourOffset : Number(hourText);
  return `${String(hour).padStart(2, '0')}:${minute}:${second}`;
}

function parseYearFirstName(fileName: string): LocalTime | null {
  const match = YEAR_FIRST_PATTERN.exec(fileName.replace(UUID_PATTERN, ''));
  if (!match) return null;
  const [, year, , month, day, suffix] = match;
  return parseLocalTime(`${year}-${month}-${day}`, parseTimeOfDay(suffix));
}

function parseDayFirstName(fileName: string): LocalTime | null {
  const match = DAY_FIRST_PATTERN.exec(fileName);
  if (!match) return null;
  const [, day, month, year, suffix] = match;
  return parseLocalTime(`${year}-${month}-${day}`, parseTimeOfDay(suffix));
}

function parseUnixTimeName(fileName: string): LocalTime | null {
  const match = UNIX_TIME_PATTERN.exec(fileName);
  return match && toLocalTime(new Date(Number(match[1])));
}

/** The time that a camera, a screenshot tool or a messenger wrote into `fileName`. */
export function parseFileNameTime(fileName: string): LocalTime | null {
  return parseUnixTimeName(fileName) ?? parseDayFirstName(fileName) ?? parseYearFirstName(fileName);
}
