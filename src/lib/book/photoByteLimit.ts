import sumBy from 'lodash/sumBy';

import type { Entry } from '@/types/journal';

import { countPhotos } from '../journal/journalCounts';

// Android's WebView encodes the HTML as a base64 data URL, which Chromium limits to 20 MiB.
const MAX_DOCUMENT_BYTES = 15_000_000;
/** For the fonts, the drawings of the largest theme, the style sheet and the dividers. */
const RESERVED_ASSET_BYTES = 3_500_000;
const MARKUP_BYTES_PER_ENTRY = 1000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** The number of bytes of the document that each photo of `entries` may take. */
export function calculatePhotoByteLimit(entries: Entry[]): number {
  const textByteCount = sumBy(
    entries,
    ({ title, body }) =>
      MARKUP_BYTES_PER_ENTRY + (title.length + body.length) * MAX_UTF8_BYTES_PER_CODE_UNIT,
  );
  const freeByteCount = Math.max(0, MAX_DOCUMENT_BYTES - RESERVED_ASSET_BYTES - textByteCount);
  return Math.floor(freeByteCount / Math.max(1, countPhotos(entries)));
}
