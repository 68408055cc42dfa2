import type { AppContext } from '../appContext';
import { listRecordKeys } from '../storage/loadRecords';
import {
  getExportUri,
  getPhotoUri,
  getQuarantineUri,
  getReplicaUri,
  getThumbnailUri,
} from '../storage/paths';
import { RECOVERY_MARKER_KEY } from '../storage/records';

export const RESET_CONFIRMATION_TEXT = 'RESET';

const DIRECTORY_URI_GETTERS = [
  getReplicaUri,
  getPhotoUri,
  getThumbnailUri,
  getQuarantineUri,
  getExportUri,
];

/** Deletes every record and photo, and loads the empty store. An interruption returns to Recovery. */
export function resetData({ database, services }: AppContext): Promise<void> {
  const { fileStore, keyValueStore } = services;
  return database.load(async () => {
    const keys = (await listRecordKeys(keyValueStore)).filter((key) => key !== RECOVERY_MARKER_KEY);
    // A reset must also work on a full disk, where the marker cannot be written.
    await keyValueStore.setItem(RECOVERY_MARKER_KEY, 'reset').catch(() => {});
    if (keys.length > 0) await keyValueStore.multiRemove(keys);
    for (const getUri of DIRECTORY_URI_GETTERS) await fileStore.deleteDirectory(getUri(fileStore));
    await keyValueStore.multiRemove([RECOVERY_MARKER_KEY]);
  });
}
