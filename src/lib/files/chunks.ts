export const CHUNK_SIZE = 1024 * 1024;

/** File handles and checksums block JavaScript, so the interface renders only between chunks. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Collects small pieces of output into one write. */
export function createByteBuffer() {
  let pieces: Uint8Array[] = [];
  let byteCount = 0;

  return {
    isFull: () => byteCount >= CHUNK_SIZE,

    addBytes(bytes: Uint8Array) {
      pieces.push(bytes);
      byteCount += bytes.length;
    },

    /** Returns the content and empties the buffer. */
    drainBytes(): Uint8Array {
      const bytes = new Uint8Array(byteCount);
      let offset = 0;
      for (const piece of pieces) {
        bytes.set(piece, offset);
        offset += piece.length;
      }
      pieces = [];
      byteCount = 0;
      return bytes;
    },
  };
}
