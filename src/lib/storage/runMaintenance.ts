import type { FileStore } from '@/services/fileStore';

import type { AppContext } from '../appContext';
import { completePendingDeletions } from '../pregnancy/deletePregnancy';
import { getExportUri, getPhotoUri, getReplicaUri, getThumbnailUri } from './paths';
import { collectReferencedFileNames, type StoredData } from './storedData';

async function deleteMatchingFiles(
  fileStore: FileStore,
  directoryUri: string,
  shouldDelete: (fileName: string) => boolean,
) {
  const fileNames = await fileStore.listFileNames(directoryUri);
  for (const fileName of fileNames.filter(shouldDelete)) {
    await fileStore.deleteFile(`${directoryUri}${fileName}`);
  }
}

async function deleteUnreferencedFiles(fileStore: FileStore, data: StoredData) {
  const referencedFileNames = collectReferencedFileNames(data);
  const isUnreferenced = (fileName: string) => !referencedFileNames.has(fileName);

  await fileStore.deleteDirectory(getExportUri(fileStore));
  await deleteMatchingFiles(fileStore, getPhotoUri(fileStore), isUnreferenced);
  await deleteMatchingFiles(fileStore, getThumbnailUri(fileStore), isUnreferenced);
  await deleteMatchingFiles(fileStore, getReplicaUri(fileStore), (name) => name.endsWith('.tmp'));
}

/**
 * Completes what an error or an interruption left unfinished. It runs through `database.write`,
 * and therefore only after a fully valid load. A step that fails does not stop the later ones.
 */
export async function runMaintenance(context: AppContext): Promise<void> {
  const { database, services } = context;
  await Promise.all([
    completePendingDeletions(context),
    database.write((_writer, data) => deleteUnreferencedFiles(services.fileStore, data)),
    database.write((writer) => writer.synchronizeReplicas()),
  ]);
}
