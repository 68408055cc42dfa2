import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

import { CHUNK_SIZE, createByteBuffer } from '../files/chunks';
import { ArchiveError } from './archiveError';
import { readInteger, type ArchiveFile } from './archiveFile';
import { assertSignature, LOCAL_HEADER, type ArchiveEntry } from './centralDirectory';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

// Deflate expands up to about 1,000 times, so small input slices bound the memory.
const DEFLATE_SLICE_SIZE = 32 * 1024;

function createDecoder(entry: ArchiveEntry, onOutput: (bytes: Uint8Array) => void) {
  const { path, compressionMethod } = entry;
  if (entry.isEncrypted) throw new ArchiveError('unsupported', `Entry ${path} is encrypted`);
  if (compressionMethod === STORED_METHOD) return { sliceSize: CHUNK_SIZE, pushSlice: onOutput };
  if (compressionMethod !== DEFLATE_METHOD) {
    throw new ArchiveError('unsupported', `Unknown compressionMethod ${compressionMethod}`);
  }

  const inflate = new Inflate(onOutput);
  return {
    sliceSize: DEFLATE_SLICE_SIZE,
    pushSlice(bytes: Uint8Array) {
      try {
        inflate.push(bytes);
      } catch (error) {
        throw new ArchiveError('corrupt', `Entry ${path} cannot be inflated: ${String(error)}`);
      }
    },
  };
}

async function findDataOffset(file: ArchiveFile, { headerOffset }: ArchiveEntry): Promise<number> {
  const header = await file.readRange(headerOffset, LOCAL_HEADER.size);
  assertSignature(header, LOCAL_HEADER);
  const pathSize = readInteger(header, 26, 2);
  const extraFieldSize = readInteger(header, 28, 2);
  return headerOffset + LOCAL_HEADER.size + pathSize + extraFieldSize;
}

/** Streams the content of `entry`. Its size and CRC are verified only once the promise resolves. */
export async function readEntry(
  file: ArchiveFile,
  entry: ArchiveEntry,
  onChunk: (bytes: Uint8Array) => void | Promise<void>,
): Promise<void> {
  const buffer = createByteBuffer();
  // fflate exposes its CRC-32 only through this class.
  const checksum = new ZipPassThrough(entry.path);
  checksum.ondata = (_error, bytes) => buffer.addBytes(bytes);
  const decoder = createDecoder(entry, (bytes) => checksum.push(bytes));

  let offset = await findDataOffset(file, entry);
  const endOffset = offset + entry.compressedSize;
  while (offset < endOffset && checksum.size <= entry.size) {
    if (buffer.isFull()) await onChunk(buffer.drainBytes());
    const length = Math.min(decoder.sliceSize, endOffset - offset);
    decoder.pushSlice(await file.readRange(offset, length));
    offset += length;
  }

  checksum.push(new Uint8Array(), true);
  if (checksum.size !== entry.size || checksum.crc >>> 0 !== entry.crc) {
    throw new ArchiveError('corrupt', `Entry ${entry.path} does not match its size or CRC`);
  }
  await onChunk(buffer.drainBytes());
}

export async function readEntryText(file: ArchiveFile, entry: ArchiveEntry): Promise<string> {
  const buffer = createByteBuffer();
  await readEntry(file, entry, buffer.addBytes);
  return strFromU8(buffer.drainBytes());
}
