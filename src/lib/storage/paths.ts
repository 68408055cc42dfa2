import type { FileStore } from '@/services/fileStore';

// Without `fileName`, each function returns the URI of the directory.

export function getPhotoUri(fileStore: FileStore, fileName = ''): string {
  return `${fileStore.documentDirectory}photos/${fileName}`;
}

export function getThumbnailUri(fileStore: FileStore, fileName = ''): string {
  return `${fileStore.documentDirectory}thumbnails/${fileName}`;
}

export function getReplicaUri(fileStore: FileStore, fileName = ''): string {
  return `${fileStore.documentDirectory}replicas/${fileName}`;
}

/** Holds the raw values that a repair could not parse. */
export function getQuarantineUri(fileStore: FileStore, fileName = ''): string {
  return `${fileStore.documentDirectory}quarantine/${fileName}`;
}

/** For shared and temporary files. The directory is emptied at the next launch. */
export function getExportUri(fileStore: FileStore, fileName = ''): string {
  return `${fileStore.cacheDirectory}exports/${fileName}`;
}
