import { strToU8, Zip, ZipPassThrough } from 'fflate';

import type { FileStore } from '@/services/fileStore';

import { CHUNK_SIZE, createByteBuffer, yieldToEventLoop } from '../files/chunks';

/** Calls must not overlap. */
interface ArchiveWriter {
  addText(path: string, text: string): Promise<void>;
  /** Adds nothing and resolves to `false` when `sourceUri` cannot be opened. */
  addFile(path: string, sourceUri: string): Promise<boolean>;
}

function createArchiveWriter(fileStore: FileStore, archiveUri: string) {
  const buffer = createByteBuffer();
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    buffer.addBytes(bytes);
  });
  let writtenByteCount = 0;

  async function flushBuffer() {
    const bytes = buffer.drainBytes();
    await fileStore.appendBytes(archiveUri, bytes);
    writtenByteCount += bytes.length;
  }

  // Entries are stored uncompressed: JPEG data does not shrink.
  function startEntry(path: string): ZipPassThrough {
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    return entry;
  }

  async function pushBytes(entry: ZipPassThrough, bytes: Uint8Array, isLast: boolean) {
    entry.push(bytes, isLast);
    if (!buffer.isFull()) return;
    await flushBuffer();
    await yieldToEventLoop();
  }

  return {
    addText: (path: string, text: string) => pushBytes(startEntry(path), strToU8(text), true),

    async addFile(path: string, sourceUri: string) {
      let bytes = await fileStore.readBytes(sourceUri, 0, CHUNK_SIZE).catch(() => null);
      if (!bytes) return false;
      const entry = startEntry(path);
      while (bytes.length === CHUNK_SIZE) {
        await pushBytes(entry, bytes, false);
        bytes = await fileStore.readBytes(sourceUri, entry.size, CHUNK_SIZE);
      }
      await pushBytes(entry, bytes, true);
      return true;
    },

    async finishArchive() {
      zip.end();
      await flushBuffer();
      // Android can delete a cache file at any time, and the next append would create it again.
      const size = await fileStore.getFileSize(archiveUri);
      if (size !== writtenByteCount) {
        throw new Error(`Archive size must be ${writtenByteCount}, received ${size}`);
      }
    },
  };
}

/** Streams a zip to `archiveUri`, replacing an existing file. A failure leaves no file. */
export async function writeArchive(
  fileStore: FileStore,
  archiveUri: string,
  addEntries: (writer: ArchiveWriter) => Promise<void>,
): Promise<void> {
  await fileStore.deleteFile(archiveUri);
  const writer = createArchiveWriter(fileStore, archiveUri);
  try {
    await addEntries(writer);
    await writer.finishArchive();
  } catch (error) {
    await fileStore.deleteFile(archiveUri);
    throw error;
  }
}
