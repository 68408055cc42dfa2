import { Buffer } from 'node:buffer';
import { createHash, randomUUID } from 'node:crypto';

/** `files` maps each URI to a `Buffer`. */
export function createFakeFileStore(containerUri = 'file:///container-a/') {
  const files = new Map();
  const cacheDirectory = `${containerUri}cache/`;

  function readFile(uri) {
    if (!files.has(uri)) throw new Error(`No file exists at uri ${uri}`);
    return files.get(uri);
  }

  const listUris = (directoryUri) =>
    [...files.keys()].filter((uri) => uri.startsWith(directoryUri));

  return {
    files,
    readFile,
    writeCacheFile(bytes) {
      const uri = `${cacheDirectory}${randomUUID()}`;
      files.set(uri, Buffer.from(bytes));
      return uri;
    },

    documentDirectory: `${containerUri}documents/`,
    cacheDirectory,
    listFileNames: async (directoryUri) =>
      listUris(directoryUri).map((uri) => uri.slice(directoryUri.length)),
    getFileSize: async (uri) => files.get(uri)?.length ?? null,
    calculateHash: async (uri) => createHash('md5').update(readFile(uri)).digest('hex'),
    readText: async (uri) => readFile(uri).toString('utf8'),
    readBase64: async (uri) => readFile(uri).toString('base64'),
    readBytes: async (uri, offset, length) =>
      new Uint8Array(readFile(uri).subarray(offset, offset + length)),
    writeText: async (uri, text) => void files.set(uri, Buffer.from(text)),
    appendBytes: async (uri, bytes) =>
      void files.set(uri, Buffer.concat([files.get(uri) ?? Buffer.alloc(0), bytes])),
    async moveFile(sourceUri, destinationUri) {
      files.set(destinationUri, readFile(sourceUri));
      files.delete(sourceUri);
    },
    deleteFile: async (uri) => void files.delete(uri),
    deleteDirectory: async (directoryUri) =>
      listUris(directoryUri).forEach((uri) => files.delete(uri)),
  };
}
