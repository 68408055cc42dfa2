import type { AppContext } from '../appContext';
import { writeArchive } from '../archive/archiveWriter';
import { getToday } from '../dates/calendarDate';
import { createTimestamp } from '../dates/timestamp';
import { listPregnancyViews } from '../pregnancy/pregnancyView';
import { getExportUri, getPhotoUri, getThumbnailUri } from '../storage/paths';
import type { StoredData } from '../storage/storedData';
import { processItems, type TaskOptions } from '../taskProgress';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  listEntryFileNames,
  MANIFEST_PATH,
  PHOTO_DIRECTORY,
  READABLE_JOURNAL_PATH,
  THUMBNAIL_DIRECTORY,
  type Manifest,
} from './backupFormat';
import { renderReadableJournal } from './readableJournal';

export interface CreatedBackup {
  uri: string;
  /** Photos whose file could not be opened. The manifest still lists them. */
  missingPhotoCount: number;
}

function buildManifest({ settings, pregnancyList, entries }: StoredData): Manifest {
  const { pregnancies, activePregnancyId, pendingDeletionIds } = pregnancyList;
  return {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    createdAt: createTimestamp(),
    settings,
    pregnancies,
    activePregnancyId,
    entries: entries.filter(({ pregnancyId }) => !pendingDeletionIds.includes(pregnancyId)),
  };
}

/** Writes a backup to the export directory. Progress counts photos. */
export async function createBackup(
  { database, services: { fileStore } }: AppContext,
  options: TaskOptions = {},
): Promise<CreatedBackup> {
  const data = database.getData();
  const manifest = buildManifest(data);
  const views = listPregnancyViews(data.pregnancyList, getToday());
  const uri = getExportUri(fileStore, `Plumlet-backup-${getToday()}.zip`);
  let missingPhotoCount = 0;

  await writeArchive(fileStore, uri, async ({ addText, addFile }) => {
    await addText(MANIFEST_PATH, JSON.stringify(manifest));
    await addText(READABLE_JOURNAL_PATH, renderReadableJournal(views, manifest.entries));
    await processItems(listEntryFileNames(manifest.entries), options, async (name) => {
      const isAdded = await addFile(`${PHOTO_DIRECTORY}${name}`, getPhotoUri(fileStore, name));
      if (isAdded) await addFile(`${THUMBNAIL_DIRECTORY}${name}`, getThumbnailUri(fileStore, name));
      else missingPhotoCount += 1;
    });
  });
  return { uri, missingPhotoCount };
}
