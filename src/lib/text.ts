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
