import type { Draft, Entry } from '@/types/journal';

import { trackEvent } from '../analytics/trackEvent';
import type { AppContext } from '../appContext';
import { createTimestamp } from '../dates/timestamp';
import { getWritablePregnancy } from '../pregnancy/getWritablePregnancy';
import { findEntry } from '../storage/storedData';
import { createDraftInputSchema, getDraftPhotos } from './draftRules';
import { discardDraft, includeStoredPhotos } from './drafts';

function applyDraft(draft: Draft, previousEntry: Entry | undefined): Entry {
  const updatedAt = createTimestamp(previousEntry?.updatedAt);
  return {
    id: draft.entryId,
    pregnancyId: draft.pregnancyId,
    date: draft.date,
    title: draft.title.trim(),
    body: draft.body.trimEnd(),
    photos: getDraftPhotos(draft, previousEntry),
    createdAt: previousEntry?.createdAt ?? updatedAt,
    updatedAt,
  };
}

/** Creates or updates the draft's entry. A failure leaves both the entry and the draft unchanged. */
export async function saveEntry(context: AppContext, draft: Draft): Promise<Entry> {
  const savedEntry = await context.database.write(async (writer, data) => {
    const view = getWritablePregnancy(data.pregnancyList, draft.pregnancyId);
    const previousEntry = findEntry(data, draft.entryId);
    const entry = applyDraft(
      createDraftInputSchema(view, previousEntry).parse(includeStoredPhotos(draft, data.drafts)),
      previousEntry,
    );

    await writer.putRecord({ kind: 'entry', data: entry });

    if (previousEntry) {
      const removedPhotos = previousEntry.photos.filter(({ id }) =>
        draft.removedPhotoIds.includes(id),
      );
      await writer.deleteUnreferencedPhotos(removedPhotos);
    } else {
      trackEvent(context, 'entry_created');
    }
    return entry;
  });
  // The entry is committed. A draft that remains equals the entry, so it is never offered again.
  await discardDraft(context, draft.entryId).catch(() => {});
  return savedEntry;
}
