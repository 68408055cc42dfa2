import type { PickedPhoto } from '@/services/photoPicker';

import { parseFileNameTime } from './fileNameTime';
import { parseLocalTime, type LocalTime } from './localTime';

// The standard form is `YYYY:MM:DD HH:MM:SS`. Some editors write ISO 8601 separators.
const EXIF_TIME_PATTERN = /^(\d{4})[:-](\d\d)[:-](\d\d)(?:[ T](\d\d:\d\d:\d\d))?/;
// A zero timestamp is formatted as a day in this year or before it.
const UNIX_EPOCH_YEAR = 1970;

function parseExifTime(tagValue: unknown): LocalTime | null {
  const match = typeof tagValue === 'string' && EXIF_TIME_PATTERN.exec(tagValue);
  if (!match) return null;
  const [, year, month, day, timeOfDay] = match;
  if (Number(year) <= UNIX_EPOCH_YEAR) return null;
  return parseLocalTime(`${year}-${month}-${day}`, timeOfDay);
}

/** The camera's wall-clock time with no zone conversion, or `null` when no source has one. */
export function readCaptureTime({
  exif,
  fileName,
}: Pick<PickedPhoto, 'exif' | 'fileName'>): LocalTime | null {
  return (
    parseExifTime(exif?.DateTimeOriginal) ??
    parseExifTime(exif?.DateTimeDigitized) ??
    parseFileNameTime(fileName ?? '') ??
    parseExifTime(exif?.DateTime)
  );
}
