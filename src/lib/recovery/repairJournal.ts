import type { Services } from '@/services';
import type { Photo } from '@/types/journal';

import type { AppContext } from '../appContext';
import { createMissingThumbnails, listPhotoFileNames } from '../storage/photoDirectory';
import {
  getRecordKey,
  isJournalKey,
  RECOVERY_MARKER_KEY,
  type DataRecord,
} from '../storage/records';
import { collectReferencedFileNames, type StoredData } from '../storage/storedData';
import { adoptPhotos } from './adoptPhotos';
import { addPlaceholderPregnancies } from './placeholderPregnancies';
import { rebuildStore, type RebuiltStore } from './rebuildStore';

export interface RepairReport {
  entryCount: number;
  photoCount: number;
  /** Entries and drafts of which no valid version exists. */
  lostEntryCount: number;
  /** Photo files that no valid record referred to, now in new entries. */
  adoptedPhotoCount: number;
  /** References that were removed because the file does not exist. */
  missingPhotoCount: number;
  placeholderPregnancyCount: number;
}

/** The entries and drafts that refer to a missing file, without those references. */
function removeMissingPhotos(data: StoredData, hasFile: (photo: Photo) => boolean): DataRecord[] {
  const records: DataRecord[] = [];
  for (const entry of data.entries.filter(({ photos }) => !photos.every(hasFile))) {
    records.push({ kind: 'entry', data: { ...entry, photos: entry.photos.filter(hasFile) } });
  }
  for (const draft of data.drafts.filter(({ addedPhotos }) => !addedPhotos.every(hasFile))) {
    const addedPhotos = draft.addedPhotos.filter(hasFile);
    records.push({ kind: 'draft', data: { ...draft, addedPhotos } });
  }
  return records;
}

function countLostEntries({ writer, invalidKeys }: RebuiltStore): number {
  const validKeys = new Set(writer.listRecords().map(getRecordKey));
  return [...invalidKeys].filter((key) => isJournalKey(key) && !validKeys.has(key)).length;
}

/**
 * The second half of a repair: reconciles the records with the photo files, gives every entry a
 * pregnancy, and then removes the recovery marker.
 */
export async function completeRepair(
  services: Services,
  store: RebuiltStore,
): Promise<RepairReport> {
  const data = store.getData();
  const fileNames = new Set(await listPhotoFileNames(services.fileStore));
  const referencedFileNames = collectReferencedFileNames(data);
  const unreferencedFileNames = [...fileNames].filter((name) => !referencedFileNames.has(name));

  let list = addPlaceholderPregnancies(data.pregnancyList, [...data.entries, ...data.drafts]);
  const adoptedEntries = await adoptPhotos(services, unreferencedFileNames, list);
  list = addPlaceholderPregnancies(list, adoptedEntries);

  await createMissingThumbnails(services);
  await store.writer.putRecords([
    { kind: 'pregnancyList', data: list },
    // Nothing is stored before the disclaimer is accepted, so lost settings had it accepted.
    { kind: 'settings', data: { ...data.settings, disclaimerAccepted: true } },
    ...adoptedEntries.map((entry) => ({ kind: 'entry' as const, data: entry })),
    ...removeMissingPhotos(data, ({ fileName }) => fileNames.has(fileName)),
  ]);
  await services.keyValueStore.multiRemove([RECOVERY_MARKER_KEY]);

  return {
    entryCount: data.entries.length + adoptedEntries.length,
    photoCount: fileNames.size,
    lostEntryCount: countLostEntries(store),
    adoptedPhotoCount: unreferencedFileNames.length,
    missingPhotoCount: [...referencedFileNames].filter((name) => !fileNames.has(name)).length,
    placeholderPregnancyCount: list.pregnancies.length - data.pregnancyList.pregnancies.length,
  };
}

/** The database stays failed until the caller loads it, so Recovery can show the report first. */
export function repairJournal({ database, services }: AppContext): Promise<RepairReport> {
  return database.accessRawStorage(async () =>
    completeRepair(services, await rebuildStore(services)),
  );
}
