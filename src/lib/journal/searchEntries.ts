import deburr from 'lodash/deburr';

import type { Entry } from '@/types/journal';

// An entry object is replaced on every edit, so its normalized text never goes out of date.
const searchTextByEntry = new WeakMap<Entry, string>();

/** Ignores case, accents, and the difference between straight and typographic apostrophes. */
function normalizeText(text: string): string {
  return deburr(text.normalize('NFD')).toLowerCase().replace(/[‘’]/g, "'");
}

function getSearchText(entry: Entry): string {
  const searchText = searchTextByEntry.get(entry) ?? normalizeText(`${entry.title}\n${entry.body}`);
  searchTextByEntry.set(entry, searchText);
  return searchText;
}

/** The entries whose title and body contain every word of `query`. */
export function searchEntries(entries: Entry[], query: string): Entry[] {
  const terms = normalizeText(query).split(/\s+/).filter(Boolean);
  return entries.filter((entry) => terms.every((term) => getSearchText(entry).includes(term)));
}
