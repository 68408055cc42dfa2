import type { FileStore } from '@/services/fileStore';

import { CHUNK_SIZE } from './chunks';

export interface ByteSource {
  size: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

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
  for (let offset = 0; offset < source.size; offset += CHUNK_SIZE) {
    await fileStore.appendBytes(destinationUri, await source.readBytes(offset, CHUNK_SIZE));
  }
}

/** Never rejects: the system eventually removes a cache file that cannot be deleted now. */
export async function deleteCacheFiles(fileStore: FileStore, uris: string[]): Promise<void> {
  await Promise.allSettled(uris.map((uri) => fileStore.deleteFile(uri)));
}
