import type { CalendarDate } from '@/types/common';
import type { Entry, Photo } from '@/types/journal';

import { formatDate } from '../dates/formatDate';
import { filterEntries } from '../journal/filterEntries';
import { getWeekOfDate, type PregnancyView } from '../pregnancy/pregnancyView';
import { MAX_KEEPSAKE_PHOTO_COUNT } from './formats';
import type { KeepsakeScope } from './scope';

/** A photo that the user can select, with the date and week of its entry. */
export interface PhotoOption {
  photo: Photo;
  date: CalendarDate;
  week: number | null;
}

/** The earlier photo comes first. */
export type PhotoPair = [PhotoOption, PhotoOption];

export function listPhotoOptions(view: PregnancyView, entries: Entry[]): PhotoOption[] {
  return entries.flatMap(({ date, photos }) => {
    const week = getWeekOfDate(view, date);
    return photos.map((photo) => ({ photo, date, week }));
  });
}

/** A birth announcement offers the photos since the birth, then the others from the latest. */
export function listScopePhotoOptions(
  view: PregnancyView,
  entries: Entry[],
  scope: KeepsakeScope,
): PhotoOption[] {
  if (scope.type !== 'birth') return listPhotoOptions(view, filterEntries(view, entries, scope));
  return listPhotoOptions(view, [
    ...entries.filter(({ date }) => date >= scope.birth.date),
    ...entries.filter(({ date }) => date < scope.birth.date).reverse(),
  ]);
}

/** The first photo since the birth, or photos at even intervals across the week or trimester. */
export function getDefaultSelection(options: PhotoOption[], scope: KeepsakeScope): PhotoOption[] {
  if (scope.type === 'birth') return options.slice(0, 1).filter(({ week }) => week === null);
  const interval = (options.length - 1) / (MAX_KEEPSAKE_PHOTO_COUNT - 1);
  const indexes = Array.from({ length: MAX_KEEPSAKE_PHOTO_COUNT }, (_, step) =>
    Math.round(step * interval),
  );
  return options.filter((_, index) => indexes.includes(index));
}

export function isOptionSelected(selection: PhotoOption[], { photo }: PhotoOption): boolean {
  return selection.some((selected) => selected.photo.id === photo.id);
}

/** Adds `option` to the end unless the selection is full, or removes it. */
export function toggleOption(selection: PhotoOption[], option: PhotoOption): PhotoOption[] {
  return isOptionSelected(selection, option)
    ? selection.filter(({ photo }) => photo.id !== option.photo.id)
    : [...selection, option].slice(0, MAX_KEEPSAKE_PHOTO_COUNT);
}

export function createPhotoPair(first: PhotoOption, second: PhotoOption): PhotoPair {
  return first.date <= second.date ? [first, second] : [second, first];
}

/** The first and last photos of the counted weeks if there are two, else of all `options`. */
export function getDefaultPair(options: PhotoOption[]): PhotoPair | null {
  const countedOptions = options.filter(({ week }) => week !== null);
  const [first, ...others] = countedOptions.length >= 2 ? countedOptions : options;
  const last = others.at(-1);
  return first && last ? [first, last] : null;
}

/** "Week 14", or the date of a photo that belongs to no week. */
export function formatOptionTime({ week, date }: PhotoOption): string {
  return week === null ? formatDate(date, 'short') : `Week ${week}`;
}
