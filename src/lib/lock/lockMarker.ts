import type { FileStore } from '@/services/fileStore';

// The lock is on while this file exists. A setting would be unavailable in Recovery, which shows
// the photos when the key-value store is unreadable or empty.
function getMarkerUri(fileStore: FileStore): string {
  return `${fileStore.documentDirectory}app-lock`;
}

/** A read error counts as present: an unnecessary prompt is safer than an exposed journal. */
export async function hasLockMarker(fileStore: FileStore): Promise<boolean> {
  try {
    return (await fileStore.getFileSize(getMarkerUri(fileStore))) !== null;
  } catch {
    return true;
  }
}

export function setLockMarker(fileStore: FileStore, isPresent: boolean): Promise<void> {
  const uri = getMarkerUri(fileStore);
  return isPresent ? fileStore.writeText(uri, 'on') : fileStore.deleteFile(uri);
}
