import chunk from 'lodash/chunk';

import type { Entry } from '@/types/journal';
import type { Trimester } from '@/types/pregnancy';

import { countPhotos } from '../journal/journalCounts';
import { getTrimester, TRIMESTER_DETAILS, TRIMESTERS } from '../pregnancy/gestation';
import { getWeekOfDate, type PregnancyView } from '../pregnancy/pregnancyView';

/** More photos would each get too small a share of the document's byte limit to print well. */
export const MAX_VOLUME_PHOTO_COUNT = 60;

/** `uncounted` holds the entries from after the week count stopped. */
export type Chapter = Trimester | 'uncounted';

const CHAPTERS: Chapter[] = [...TRIMESTERS, 'uncounted'];

/** The content of one PDF. */
export interface Volume {
  /** Empty when the volume holds the whole journal. */
  name: string;
  chapters: Chapter[];
  entries: Entry[];
  isLast: boolean;
}

export function getChapterName(view: PregnancyView, chapter: Chapter): string {
  if (chapter !== 'uncounted') return TRIMESTER_DETAILS[chapter].name;
  return view.birth ? 'Our first days' : 'Since then';
}

export function selectChapterEntries(
  view: PregnancyView,
  entries: Entry[],
  chapter: Chapter,
): Entry[] {
  return entries.filter(({ date }) => {
    const week = getWeekOfDate(view, date);
    return chapter === (week === null ? 'uncounted' : getTrimester(week));
  });
}

/** An import can put more photos in one entry than a volume holds. The body is not repeated. */
function splitOversizedEntry(entry: Entry): Entry[] {
  if (entry.photos.length <= MAX_VOLUME_PHOTO_COUNT) return [entry];
  return chunk(entry.photos, MAX_VOLUME_PHOTO_COUNT).map((photos, index) => ({
    ...entry,
    body: index === 0 ? entry.body : '',
    photos,
  }));
}

function splitIntoParts(entries: Entry[]): Entry[][] {
  const parts: Entry[][] = [];
  for (const entry of entries.flatMap(splitOversizedEntry)) {
    const part = parts.at(-1);
    if (part && countPhotos(part) + entry.photos.length <= MAX_VOLUME_PHOTO_COUNT) part.push(entry);
    else parts.push([entry]);
  }
  return parts;
}

/** The whole journal if it is within the photo limit, else each chapter, in parts if necessary. */
export function listVolumes(view: PregnancyView, entries: Entry[]): Volume[] {
  if (entries.length === 0) return [];
  if (countPhotos(entries) <= MAX_VOLUME_PHOTO_COUNT) {
    return [{ name: '', chapters: CHAPTERS, entries, isLast: true }];
  }

  const volumes = CHAPTERS.flatMap((chapter) => {
    const chapterName = getChapterName(view, chapter);
    const parts = splitIntoParts(selectChapterEntries(view, entries, chapter));
    return parts.map((partEntries, index) => ({
      name: parts.length === 1 ? chapterName : `${chapterName}, part ${index + 1}`,
      chapters: [chapter],
      entries: partEntries,
    }));
  });
  return volumes.map((volume, index) => ({ ...volume, isLast: index === volumes.length - 1 }));
}
