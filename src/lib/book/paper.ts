import type { Size } from '@/types/common';

/** In whole points, because expo-print reads the size as integers on Android. */
export const PAPER_SIZES = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
} satisfies Record<string, Size>;

export type Paper = keyof typeof PAPER_SIZES;

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getDefaultPaper(regionCode: string | null): Paper {
  return LETTER_REGION_CODES.includes(regionCode ?? '') ? 'letter' : 'a4';
}
