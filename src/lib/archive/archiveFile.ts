import type { FileStore } from '@/services/fileStore';

import { CHUNK_SIZE, yieldToEventLoop } from '../files/chunks';
import { openByteSource } from '../files/fileOperations';
import { ArchiveError } from './archiveError';

export interface ArchiveFile {
  size: number;
  /** Resolves to exactly `length` bytes. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

/** Reads a chunk ahead, so consecutive small entries share one read of the file. */
export async function openArchiveFile(fileStore: FileStore, uri: string): Promise<ArchiveFile> {
  const { size, readBytes } = await openByteSource(fileStore, uri);
  let chunk: Uint8Array = new Uint8Array();
  let chunkOffset = 0;

  return {
    size,
    async readRange(offset, length) {
      const endOffset = offset + length;
      if (endOffset > size) {
        throw new ArchiveError(
          'corrupt',
          `Range must end by offset ${size}, received ${endOffset}`,
        );
      }
      if (offset < chunkOffset || endOffset > chunkOffset + chunk.length) {
        await yieldToEventLoop();
        chunk = await readBytes(offset, Math.max(length, CHUNK_SIZE));
        chunkOffset = offset;
      }
      return chunk.subarray(offset - chunkOffset, endOffset - chunkOffset);
    },
  };
}

/** Reads an unsigned little-endian integer. Values up to 2^53 are exact. */
export function readInteger(bytes: Uint8Array, offset: number, byteCount: 2 | 4 | 8): number {
  if (offset + byteCount > bytes.length) {
    throw new ArchiveError('corrupt', `Field at offset ${offset} exceeds ${bytes.length} bytes`);
  }
  return bytes
    .subarray(offset, offset + byteCount)
    .reduceRight((value, byte) => value * 256 + byte, 0);
}
