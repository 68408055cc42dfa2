import type { FileStore } from '@/services/fileStore';

import { ArchiveError } from '../archive/archiveError';
import { readEntry } from '../archive/readEntry';
import { getPhotoUri, getThumbnailUri } from '../storage/paths';
import { processItems, type TaskOptions } from '../taskProgress';
import { listEntryFileNames, PHOTO_DIRECTORY, THUMBNAIL_DIRECTORY } from './backupFormat';
import type { Backup } from './openBackup';

export interface Extraction {
  /** Verified files in the staging directory, each with its final location. */
  moves: { stagedUri: string; destinationUri: string }[];
  extractedPhotoCount: number;
  /** The photos of which neither the device nor the backup has a valid file. */
  unavailableFileNames: Set<string>;
}

/** Extracts the photos and thumbnails that the device lacks. It writes only to `stagingUri`. */
export async function extractPhotos(
  fileStore: FileStore,
  backup: Backup,
  stagingUri: string,
  options: TaskOptions,
): Promise<Extraction> {
  const result: Extraction = { moves: [], extractedPhotoCount: 0, unavailableFileNames: new Set() };

  async function extractFile(path: string, destinationUri: string) {
    const entry = backup.findEntry(path);
    const localSize = await fileStore.getFileSize(destinationUri);
    const localStatus = localSize === null ? 'unavailable' : 'present';
    // A stored file never changes, so one that is shorter than the backup's has been truncated.
    if (!entry || entry.size <= (localSize ?? 0)) return localStatus;

    const stagedUri = `${stagingUri}${path}`;
    try {
      await readEntry(backup.file, entry, (bytes) => fileStore.appendBytes(stagedUri, bytes));
    } catch (error) {
      // One corrupt photo does not prevent the restore of everything else.
      if (error instanceof ArchiveError) return localStatus;
      throw error;
    }
    result.moves.push({ stagedUri, destinationUri });
    return 'extracted';
  }

  await processItems(listEntryFileNames(backup.manifest.entries), options, async (name) => {
    const status = await extractFile(`${PHOTO_DIRECTORY}${name}`, getPhotoUri(fileStore, name));
    if (status === 'extracted') result.extractedPhotoCount += 1;
    if (status === 'unavailable') result.unavailableFileNames.add(name);
    else await extractFile(`${THUMBNAIL_DIRECTORY}${name}`, getThumbnailUri(fileStore, name));
  });
  return result;
}
