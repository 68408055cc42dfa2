import type { Services } from '@/services';

import type { AppContext } from '../appContext';
import { rebuildStore } from '../recovery/rebuildStore';
import { completeRepair, type RepairReport } from '../recovery/repairJournal';
import { getExportUri } from '../storage/paths';
import { createMissingThumbnails } from '../storage/photoDirectory';
import type { RecordWriter } from '../storage/recordWriter';
import type { StoredData } from '../storage/storedData';
import type { TaskOptions } from '../taskProgress';
import type { Manifest } from './backupFormat';
import { extractPhotos, type Extraction } from './extractPhotos';
import {
  listUnchangedDrafts,
  mergeEntries,
  mergePregnancyList,
  mergeSettings,
} from './mergeBackup';
import type { Backup } from './openBackup';

export interface RestoreReport {
  addedEntryCount: number;
  updatedEntryCount: number;
  restoredPhotoCount: number;
  /** Photos that are corrupt or absent in the backup, and absent on the device. */
  unavailablePhotoCount: number;
  /** Present when the stored data had failed to load. */
  repair?: RepairReport;
}

type ExtractedBackup = Extraction & { manifest: Manifest };

/** The stored data is valid after each step, and a second restore completes an interrupted one. */
async function commitBackup(
  services: Services,
  writer: RecordWriter,
  data: StoredData,
  { manifest, moves, extractedPhotoCount, unavailableFileNames }: ExtractedBackup,
): Promise<RestoreReport> {
  const incomingEntries = manifest.entries.map((entry) => ({
    ...entry,
    photos: entry.photos.filter(({ fileName }) => !unavailableFileNames.has(fileName)),
  }));
  const { addedEntries, updatedEntries } = mergeEntries(data.entries, incomingEntries);
  const changedEntries = [...addedEntries, ...updatedEntries];
  const pregnancyList = mergePregnancyList(data.pregnancyList, manifest);

  await writer.deleteRecords(
    listUnchangedDrafts(data).map((draft) => ({ kind: 'draft', data: draft })),
  );
  await writer.putRecord({ kind: 'pregnancyList', data: pregnancyList });
  for (const move of moves) await services.fileStore.moveFile(move.stagedUri, move.destinationUri);
  await createMissingThumbnails(services);
  await writer.putRecords([
    ...changedEntries.map((entry) => ({ kind: 'entry' as const, data: entry })),
    { kind: 'settings', data: mergeSettings(data, manifest) },
  ]);

  return {
    addedEntryCount: addedEntries.length,
    updatedEntryCount: updatedEntries.length,
    restoredPhotoCount: extractedPhotoCount,
    unavailablePhotoCount: unavailableFileNames.size,
  };
}

/**
 * Merges `backup` into the stored data, and repairs that data if it failed to load. Progress and
 * `signal` apply to the extraction of the photos, which changes nothing.
 */
export async function restoreBackup(
  { database, services }: AppContext,
  backup: Backup,
  options: TaskOptions = {},
): Promise<RestoreReport> {
  const { device, fileStore } = services;

  async function extractAndCommit(commit: (extracted: ExtractedBackup) => Promise<RestoreReport>) {
    const stagingUri = getExportUri(fileStore, `${device.createId()}/`);
    try {
      const extraction = await extractPhotos(fileStore, backup, stagingUri, options);
      return await commit({ ...extraction, manifest: backup.manifest });
    } finally {
      // `runMaintenance` empties the export directory at the next launch.
      await fileStore.deleteDirectory(stagingUri).catch(() => {});
    }
  }

  // Photos are adopted after the merge, so those that the backup's entries refer to return there.
  async function commitWithRepair(extracted: ExtractedBackup): Promise<RestoreReport> {
    const store = await rebuildStore(services);
    const report = await commitBackup(services, store.writer, store.getData(), extracted);
    return { ...report, repair: await completeRepair(services, store) };
  }

  if (database.store.getState().status !== 'failed') {
    return database.write((writer, data) =>
      extractAndCommit((extracted) => commitBackup(services, writer, data, extracted)),
    );
  }
  const report = await database.accessRawStorage(() => extractAndCommit(commitWithRepair));
  await database.load();
  return report;
}
