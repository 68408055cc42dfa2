import { calendarDateSchema } from '@/types/common';
import type { Draft } from '@/types/journal';

import type { AppContext } from '../appContext';
import { clampDate, getToday } from '../dates/calendarDate';
import { findActivePregnancyView } from '../pregnancy/pregnancyView';
import { findEntry, type StoredData } from '../storage/storedData';
import { createDraft, hasDraftChanges } from './draftRules';

export function listUnsavedDrafts(data: StoredData, pregnancyId: string): Draft[] {
  return data.drafts.filter(
    (draft) =>
      draft.pregnancyId === pregnancyId && hasDraftChanges(draft, findEntry(data, draft.entryId)),
  );
}

/** The stored draft of `entryId`, else a new draft of that entry, else `null`. */
export function getDraftForEntry({ database }: AppContext, entryId: string): Draft | null {
  const data = database.getData();
  const entry = findEntry(data, entryId);
  return (
    data.drafts.find((draft) => draft.entryId === entryId) ?? (entry ? createDraft(entry) : null)
  );
}

/**
 * The active pregnancy's unsaved new entry, unless `requestedDate` is another day, else an empty
 * draft on `requestedDate` or today. Returns `null` when no pregnancy is active.
 */
export function getDraftForNewEntry(
  { database, services }: AppContext,
  requestedDate?: string,
): Draft | null {
  const data = database.getData();
  const view = findActivePregnancyView(data.pregnancyList, getToday());
  if (!view) return null;

  const unsavedDraft = listUnsavedDrafts(data, view.id).find(
    (draft) => !findEntry(data, draft.entryId) && (!requestedDate || draft.date === requestedDate),
  );
  const date = clampDate(
    calendarDateSchema.catch(getToday()).parse(requestedDate),
    view.entryDateRange,
  );
  return (
    unsavedDraft ??
    createDraft({ id: services.device.createId(), pregnancyId: view.id, date, title: '', body: '' })
  );
}
