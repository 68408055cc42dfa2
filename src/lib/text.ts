import { z } from 'zod/v3';

/** Counts code points, so a character outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "3.3 in · 1.5 oz". Omits each empty or `false` item of `details`. */
export function joinDetails(details: (string | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Fields validate their length instead of setting `maxLength`, which would cut pasted text. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .refine(
      (text) => countCharacters(text) <= maxLength,
      `Please shorten this to ${maxLength.toLocaleString()} characters or fewer.`,
    );
}

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff]/;

/** Wraps right-to-left text in Unicode isolates, so a name does not reorder its English sentence. */
export function isolateText(text: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(text) ? `\u2068${text}\u2069` : text;
}

// In both the Arabic and the Persian block, the last hexadecimal digit of the code is the value.
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Converts the digits and the decimal separator of a localized keypad to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[,\u066b]/g, '.');
}
