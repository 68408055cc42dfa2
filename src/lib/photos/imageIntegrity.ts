// The decoders of both phones accept a truncated file and draw the part that is present.

import type { ByteSource } from '../files/fileOperations';

export type ImageIntegrity = 'complete' | 'truncated' | 'unknownFormat';

const SCAN_CHUNK_SIZE = 64 * 1024;

// Byte sequences are written as Latin-1 strings.
const JPEG_SIGNATURE = '\xff\xd8\xff';
const JPEG_END_MARKER = '\xff\xd9';
const PNG_SIGNATURE = '\x89PNG';
const PNG_END_CHUNK = 'IEND\xae\x42\x60\x82';

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_MARKER_SIZE = 2;
const JPEG_SEGMENT_HEADER_SIZE = 4;
const RIFF_HEADER_SIZE = 8;
const BOX_HEADER_SIZE = 8;
const LARGE_BOX_HEADER_SIZE = 16;

function hasSequenceAt(bytes: Uint8Array, index: number, sequence: string): boolean {
  return [...sequence].every(
    (character, offset) => bytes[index + offset] === character.charCodeAt(0),
  );
}

function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Reads chunks from the end of the file, so a file without trailing data takes one read. */
async function hasSequenceAfter(file: ByteSource, minOffset: number, sequence: string) {
  const firstByte = sequence.charCodeAt(0);
  for (let endOffset = file.size; endOffset > minOffset; endOffset -= SCAN_CHUNK_SIZE) {
    const offset = Math.max(minOffset, endOffset - SCAN_CHUNK_SIZE);
    // Chunks overlap, because `sequence` can span a boundary.
    const chunk = await file.readBytes(offset, SCAN_CHUNK_SIZE + sequence.length);
    let index = chunk.indexOf(firstByte);
    while (index !== -1) {
      if (hasSequenceAt(chunk, index, sequence)) return true;
      index = chunk.indexOf(firstByte, index + 1);
    }
  }
  return false;
}

/** Skips the metadata segments, since an embedded thumbnail has markers of its own. */
async function findJpegScanOffset(file: ByteSource, header: Uint8Array): Promise<number | null> {
  let chunk = toDataView(header);
  let chunkOffset = 0;
  let offset = JPEG_MARKER_SIZE;
  while (offset + JPEG_SEGMENT_HEADER_SIZE <= file.size) {
    if (offset + JPEG_SEGMENT_HEADER_SIZE > chunkOffset + chunk.byteLength) {
      chunk = toDataView(await file.readBytes(offset, SCAN_CHUNK_SIZE));
      chunkOffset = offset;
    }
    const index = offset - chunkOffset;
    const markerType = chunk.getUint8(index + 1);
    const isPadding =
      chunk.getUint8(index) !== JPEG_MARKER_PREFIX || markerType === JPEG_MARKER_PREFIX;
    if (isPadding) offset += 1;
    else if (markerType === JPEG_START_OF_SCAN) return offset;
    else offset += JPEG_MARKER_SIZE + chunk.getUint16(index + JPEG_MARKER_SIZE);
  }
  return null;
}

/** Scan data never contains the end marker. A video or a gain map can follow the marker. */
async function isJpegComplete(file: ByteSource, header: Uint8Array): Promise<boolean> {
  const scanOffset = await findJpegScanOffset(file, header);
  return scanOffset !== null && hasSequenceAfter(file, scanOffset, JPEG_END_MARKER);
}

/** HEIC and AVIF files are a sequence of boxes, of which `mdat` holds the image data. */
async function isHeifComplete(file: ByteSource): Promise<boolean> {
  let offset = 0;
  while (offset + LARGE_BOX_HEADER_SIZE <= file.size) {
    const boxHeader = await file.readBytes(offset, LARGE_BOX_HEADER_SIZE);
    const fields = toDataView(boxHeader);
    // Size 1 means that a 64-bit size follows. Its low 32 bits cover every accepted file.
    const boxSize = fields.getUint32(0) === 1 ? fields.getUint32(12) : fields.getUint32(0);
    // Size 0 means that the box extends to the end of the file.
    if (boxSize < BOX_HEADER_SIZE) break;
    offset += boxSize;
    if (hasSequenceAt(boxHeader, 4, 'mdat')) break;
  }
  return offset <= file.size;
}

/** Identifies the format by its signature, since Android can name HEIC data `.jpeg`. */
export async function checkImageIntegrity(file: ByteSource): Promise<ImageIntegrity> {
  const header = await file.readBytes(0, SCAN_CHUNK_SIZE);
  let isComplete: boolean;
  if (hasSequenceAt(header, 0, JPEG_SIGNATURE)) {
    isComplete = await isJpegComplete(file, header);
  } else if (hasSequenceAt(header, 0, PNG_SIGNATURE)) {
    isComplete = await hasSequenceAfter(file, 0, PNG_END_CHUNK);
  } else if (hasSequenceAt(header, 4, 'ftyp')) {
    isComplete = await isHeifComplete(file);
  } else if (hasSequenceAt(header, 8, 'WEBP')) {
    isComplete = RIFF_HEADER_SIZE + toDataView(header).getUint32(4, true) <= file.size;
  } else {
    return 'unknownFormat';
  }
  return isComplete ? 'complete' : 'truncated';
}

/** Sufficient for encoder output, which has no embedded thumbnail and no trailing data. */
export async function endsWithJpegMarker(file: ByteSource): Promise<boolean> {
  if (file.size < JPEG_MARKER_SIZE) return false;
  const lastBytes = await file.readBytes(file.size - JPEG_MARKER_SIZE, JPEG_MARKER_SIZE);
  return hasSequenceAt(lastBytes, 0, JPEG_END_MARKER);
}
