import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '@/constants/limits';
import { calendarDateSchema } from '@/types/common';
import { draftSchema, type Draft, type Entry, type Photo } from '@/types/journal';

import { isDateInRange } from '../dates/calendarDate';
import { formatDate } from '../dates/formatDate';
import type { PregnancyView } from '../pregnancy/pregnancyView';
import { createTextSchema } from '../text';

// In this file `entry` is the saved entry that the draft edits, and `undefined` for a new entry.

export function createDraft(
  source: Pick<Entry, 'id' | 'pregnancyId' | 'date' | 'title' | 'body'>,
): Draft {
  const { id, pregnancyId, date, title, body } = source;
  return {
    entryId: id,
    pregnancyId,
    date,
    title,
    body,
    addedPhotos: [],
    removedPhotoIds: [],
    pendingPhotoSource: null,
  };
}

/** The photos that the entry will have once the draft is saved. */
export function getDraftPhotos(
  draft: Pick<Draft, 'addedPhotos' | 'removedPhotoIds'>,
  entry: Entry | undefined,
): Photo[] {
  const savedPhotos = entry?.photos ?? [];
  // A draft outlives its save when the process ends between the two writes.
  const newPhotos = draft.addedPhotos.filter(
    ({ id }) => !savedPhotos.some((saved) => saved.id === id),
  );
  return [...savedPhotos, ...newPhotos].filter(({ id }) => !draft.removedPhotoIds.includes(id));
}

function isDraftEmpty(draft: Draft, entry: Entry | undefined): boolean {
  return !draft.title.trim() && !draft.body.trim() && getDraftPhotos(draft, entry).length === 0;
}

export function hasDraftChanges(draft: Draft, entry: Entry | undefined): boolean {
  if (!entry) return !isDraftEmpty(draft, entry);
  const photos = getDraftPhotos(draft, entry);
  return (
    draft.date !== entry.date ||
    draft.title.trim() !== entry.title ||
    draft.body.trimEnd() !== entry.body ||
    photos.length !== entry.photos.length ||
    photos.some((photo, index) => photo.id !== entry.photos[index]?.id)
  );
}

/** Input rules. A saved date stays valid after the pregnancy's dates have moved away from it. */
export function createDraftInputSchema(
  { entryDateRange }: PregnancyView,
  entry: Entry | undefined,
) {
  const startDate = formatDate(entryDateRange.startDate, 'longWithYear');
  const endDate = formatDate(entryDateRange.endDate, 'longWithYear');
  return draftSchema
    .extend({
      date: calendarDateSchema.refine(
        (date) => date === entry?.date || isDateInRange(date, entryDateRange),
        `Choose a day between ${startDate} and ${endDate}.`,
      ),
      title: createTextSchema(MAX_TITLE_LENGTH),
      body: createTextSchema(MAX_BODY_LENGTH),
    })
    .refine((draft) => !isDraftEmpty(draft, entry), {
      path: ['body'],
      message: 'Write a few words or add a photo first.',
    });
}
