import type { Draft, Entry } from '@/types/journal';
import type { PregnancyList } from '@/types/pregnancy';
import type { Settings } from '@/types/settings';

import { hasDraftChanges } from '../journal/draftRules';
import { combinePhotos, type StoredData } from '../storage/storedData';
import { listEntryFileNames, type Manifest } from './backupFormat';

// In this file `local` is the version on the device and `incoming` the version in the backup.

/** The device's active pregnancy stays active, and one that it has archived stays archived. */
export function mergePregnancyList(local: PregnancyList, manifest: Manifest): PregnancyList {
  const pregnanciesById = new Map(local.pregnancies.map((pregnancy) => [pregnancy.id, pregnancy]));
  for (const incoming of manifest.pregnancies) {
    const localPregnancy = pregnanciesById.get(incoming.id);
    if (!localPregnancy || incoming.updatedAt > localPregnancy.updatedAt) {
      pregnanciesById.set(incoming.id, incoming);
    }
  }
  const isIncomingActiveKnown = local.pregnancies.some(
    ({ id }) => id === manifest.activePregnancyId,
  );
  return {
    pregnancies: [...pregnanciesById.values()],
    activePregnancyId:
      local.activePregnancyId ?? (isIncomingActiveKnown ? null : manifest.activePregnancyId),
    pendingDeletionIds: local.pendingDeletionIds.filter((id) => !pregnanciesById.has(id)),
  };
}

/** A device that is already in use keeps its own settings. */
export function mergeSettings(
  { settings, pregnancyList }: StoredData,
  manifest: Manifest,
): Settings {
  const isInUse = settings.disclaimerAccepted && pregnancyList.pregnancies.length > 0;
  return isInUse ? settings : { ...manifest.settings, disclaimerAccepted: true };
}

/**
 * The entries that the merge adds or changes. The newer edit supplies the date and the text, and
 * the photos of both versions are kept.
 */
export function mergeEntries(localEntries: Entry[], incomingEntries: Entry[]) {
  const localEntriesById = new Map(localEntries.map((entry) => [entry.id, entry]));
  const localFileNames = new Set(listEntryFileNames(localEntries));
  const addedEntries: Entry[] = [];
  const updatedEntries: Entry[] = [];

  for (const incoming of incomingEntries) {
    const local = localEntriesById.get(incoming.id);
    if (!local) {
      addedEntries.push(incoming);
    } else if (incoming.updatedAt > local.updatedAt) {
      updatedEntries.push({ ...incoming, photos: combinePhotos(incoming.photos, local.photos) });
    } else {
      // A photo that has since moved to another entry is not added a second time.
      const newPhotos = incoming.photos.filter(({ fileName }) => !localFileNames.has(fileName));
      if (newPhotos.length === 0) continue;
      updatedEntries.push({ ...local, photos: [...local.photos, ...newPhotos] });
    }
  }
  return { addedEntries, updatedEntries };
}

/** After a merge, a draft that only repeats its entry would offer the old text as an edit. */
export function listUnchangedDrafts({ drafts, entries }: StoredData): Draft[] {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return drafts.filter((draft) => !hasDraftChanges(draft, entriesById.get(draft.entryId)));
}
