// fflate reads a central directory only from an archive that is wholly in memory, and its streaming
// reader truncates a stored entry whose data contains a zip signature. Field offsets in this file
// follow the ZIP file format specification (APPNOTE).
import { strFromU8 } from 'fflate';

import { ArchiveError, assertWithinLimit } from './archiveError';
import { readInteger, type ArchiveFile } from './archiveFile';

export const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 };

const MAX_COMMENT_SIZE = 0xffff;
const ZIP64_EXTRA_FIELD_ID = 1;
/** In a 32-bit field, means that the value is in the zip64 extra field. */
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENCRYPTED_FLAG = 1;

const MAX_ENTRY_COUNT = 200_000;
const MAX_DIRECTORY_SIZE = 50_000_000;

export interface ArchiveEntry {
  /** Relative, with forward slashes. */
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

export function assertSignature(bytes: Uint8Array, { signature }: { signature: number }): void {
  const actual = readInteger(bytes, 0, 4);
  if (actual !== signature) {
    throw new ArchiveError('corrupt', `Expected signature ${signature}, received ${actual}`);
  }
}

async function findEndRecordOffset(file: ArchiveFile): Promise<number> {
  const tailOffset = Math.max(0, file.size - END_RECORD.size - MAX_COMMENT_SIZE);
  const tail = await file.readRange(tailOffset, file.size - tailOffset);
  for (let offset = tail.length - END_RECORD.size; offset >= 0; offset -= 1) {
    if (readInteger(tail, offset, 4) === END_RECORD.signature) return tailOffset + offset;
  }
  const startsWithEntry =
    file.size >= 4 && readInteger(await file.readRange(0, 4), 0, 4) === LOCAL_HEADER.signature;
  throw new ArchiveError(
    startsWithEntry ? 'truncated' : 'notArchive',
    `No end of central directory record in the last ${tail.length} bytes`,
  );
}

async function readEndRecord(file: ArchiveFile) {
  const endOffset = await findEndRecordOffset(file);
  const locatorOffset = Math.max(0, endOffset - ZIP64_LOCATOR.size);
  const locator = await file.readRange(locatorOffset, ZIP64_LOCATOR.size);

  if (readInteger(locator, 0, 4) === ZIP64_LOCATOR.signature) {
    const record = await file.readRange(readInteger(locator, 8, 8), ZIP64_END_RECORD.size);
    assertSignature(record, ZIP64_END_RECORD);
    return {
      entryCount: readInteger(record, 32, 8),
      directorySize: readInteger(record, 40, 8),
      directoryOffset: readInteger(record, 48, 8),
    };
  }
  const record = await file.readRange(endOffset, END_RECORD.size);
  return {
    entryCount: readInteger(record, 10, 2),
    directorySize: readInteger(record, 12, 4),
    directoryOffset: readInteger(record, 16, 4),
  };
}

function findZip64Values(extraFields: Uint8Array): Uint8Array {
  let offset = 0;
  while (offset + 4 <= extraFields.length) {
    const endOffset = offset + 4 + readInteger(extraFields, offset + 2, 2);
    if (readInteger(extraFields, offset, 2) === ZIP64_EXTRA_FIELD_ID) {
      return extraFields.subarray(offset + 4, endOffset);
    }
    offset = endOffset;
  }
  return new Uint8Array();
}

function parsePath(bytes: Uint8Array): string {
  // Some Windows tools write backslashes.
  const path = strFromU8(bytes).replace(/\\/g, '/');
  if (/^(\/|[a-z]:)/i.test(path) || path.split('/').includes('..')) {
    throw new ArchiveError('unsafePath', `path must stay inside the archive, received ${path}`);
  }
  return path;
}

function parseDirectoryHeader(header: Uint8Array): { entry: ArchiveEntry; headerSize: number } {
  assertSignature(header, DIRECTORY_HEADER);
  const extraOffset = DIRECTORY_HEADER.size + readInteger(header, 28, 2);
  const commentOffset = extraOffset + readInteger(header, 30, 2);
  let zip64Values = findZip64Values(header.subarray(extraOffset, commentOffset));

  function readExtensibleField(offset: number): number {
    const value = readInteger(header, offset, 4);
    if (value !== ZIP64_PLACEHOLDER) return value;
    const zip64Value = readInteger(zip64Values, 0, 8);
    zip64Values = zip64Values.subarray(8);
    return zip64Value;
  }

  const entry = {
    path: parsePath(header.subarray(DIRECTORY_HEADER.size, extraOffset)),
    isEncrypted: (readInteger(header, 8, 2) & ENCRYPTED_FLAG) !== 0,
    compressionMethod: readInteger(header, 10, 2),
    crc: readInteger(header, 16, 4),
    // The zip64 values are stored in this order.
    size: readExtensibleField(24),
    compressedSize: readExtensibleField(20),
    headerOffset: readExtensibleField(42),
  };
  return { entry, headerSize: commentOffset + readInteger(header, 32, 2) };
}

export async function readCentralDirectory(file: ArchiveFile): Promise<ArchiveEntry[]> {
  const { entryCount, directorySize, directoryOffset } = await readEndRecord(file);
  assertWithinLimit('entryCount', entryCount, MAX_ENTRY_COUNT);
  assertWithinLimit('directorySize', directorySize, MAX_DIRECTORY_SIZE);

  const entries: ArchiveEntry[] = [];
  let remainingBytes = await file.readRange(directoryOffset, directorySize);
  while (remainingBytes.length > 0) {
    const { entry, headerSize } = parseDirectoryHeader(remainingBytes);
    entries.push(entry);
    remainingBytes = remainingBytes.subarray(headerSize);
  }
  return entries;
}
