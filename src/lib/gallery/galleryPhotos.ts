import type { Entry, Photo } from '@/types/journal';

import { formatDate } from '../dates/formatDate';
import { getWeekOfDate, type PregnancyView } from '../pregnancy/pregnancyView';

export interface EntryPhoto {
  photo: Photo;
  entry: Entry;
}

export type GalleryCell =
  /** `week` is `null` for the time after the week count stopped. */
  | { type: 'week'; key: string; week: number | null }
  | ({ type: 'photo'; key: string } & EntryPhoto);

export function formatPhotoLabel(entry: Entry): string {
  return `Photo from ${formatDate(entry.date, 'longWithYear')}`;
}

export function listEntryPhotos(entry: Entry): EntryPhoto[] {
  return entry.photos.map((photo) => ({ photo, entry }));
}

function compareNewestFirst(first: EntryPhoto, second: EntryPhoto): number {
  if (first.entry.date !== second.entry.date) return first.entry.date > second.entry.date ? -1 : 1;
  if (first.photo.takenAt === second.photo.takenAt) return 0;
  return first.photo.takenAt > second.photo.takenAt ? -1 : 1;
}

/** Newest first: by entry date, and within a day by capture time. */
export function listGalleryPhotos(entries: Entry[]): EntryPhoto[] {
  return entries.flatMap(listEntryPhotos).sort(compareNewestFirst);
}

/** Inserts a week cell before the first photo of each week. */
export function buildGalleryCells(view: PregnancyView, photos: EntryPhoto[]): GalleryCell[] {
  const cells: GalleryCell[] = [];
  let previousWeek: number | null | undefined;
  for (const { photo, entry } of photos) {
    const week = getWeekOfDate(view, entry.date);
    if (week !== previousWeek) cells.push({ type: 'week', key: `week:${week}`, week });
    cells.push({ type: 'photo', key: photo.id, photo, entry });
    previousWeek = week;
  }
  return cells;
}
