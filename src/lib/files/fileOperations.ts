import type { FileStore } from '@/services/fileStore';

import type { ByteSource } from '../photos/imageIntegrity';

// File reads and writes block JavaScript on a phone.
const COPY_CHUNK_SIZE = 1024 * 1024;

export async function openByteSource(fileStore: FileStore, uri: string): Promise<ByteSource> {
  const size = await fileStore.getFileSize(uri);
  if (size === null) throw new Error(`No file exists at uri ${uri}`);
  return { size, readBytes: (offset, length) => fileStore.readBytes(uri, offset, length) };
}

/** `destinationUri` must not exist. */
export async function copyFile(
  fileStore: FileStore,
  sourceUri: string,
  destinationUri: string,
): Promise<void> {
  const source = await openByteSource(fileStore, sourceUri);
  for (let offset = 0; offset < source.size; offset += COPY_CHUNK_SIZE) {
    await fileStore.appendBytes(destinationUri, await source.readBytes(offset, COPY_CHUNK_SIZE));
  }
}

/** Never rejects: the system eventually removes a cache file that cannot be deleted now. */
export async function deleteCacheFiles(fileStore: FileStore, uris: string[]): Promise<void> {
  await Promise.allSettled(uris.map((uri) => fileStore.deleteFile(uri)));
}
