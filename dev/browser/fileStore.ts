import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';

import type { FileStore } from '@/services/fileStore';

import { getDevOption } from './devOptions';

const files = createStore('plumlet-files', 'files');

/** Resolves once `public/fileServer.js` handles this page's requests. */
export async function startFileServer(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  await serviceWorker.register('/fileServer.js');
  const { active } = await serviceWorker.ready;
  await new Promise((resolve) => {
    serviceWorker.oncontrollerchange = resolve;
    active?.postMessage('claim');
  });
}

/** Reads a stored file or a bundled asset. */
export async function readBlob(uri: string): Promise<Blob> {
  if (!uri.startsWith('/files/')) return (await fetch(uri)).blob();
  const blob = await get<Blob>(uri, files);
  if (!blob) throw new Error(`No file exists at uri ${uri}`);
  return blob;
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  if (getDevOption('disk') === 'full') throw new Error('ENOSPC (No space left on device)');
  await set(uri, blob, files);
}

export async function writeCacheFile(blob: Blob): Promise<string> {
  const uri = `${browserFileStore.cacheDirectory}${crypto.randomUUID()}`;
  await writeBlob(uri, blob);
  return uri;
}

export async function downloadFile(uri: string): Promise<void> {
  const link = document.createElement('a');
  const blob = await readBlob(uri);
  link.href = URL.createObjectURL(blob);
  const fileName = uri.slice(uri.lastIndexOf('/') + 1);
  // The printer stand-in produces HTML where a phone produces a PDF.
  link.download = blob.type === 'text/html' ? fileName.replace(/\.pdf$/, '.html') : fileName;
  link.click();
}

function getDirectoryRange(directoryUri: string): IDBKeyRange {
  return IDBKeyRange.bound(directoryUri, `${directoryUri}\uffff`);
}

function encodeBase64(bytes: ArrayBuffer): string {
  return btoa(Array.from(new Uint8Array(bytes), (byte) => String.fromCharCode(byte)).join(''));
}

export const browserFileStore: FileStore = {
  documentDirectory: '/files/documents/',
  cacheDirectory: '/files/cache/',

  async listFileNames(directoryUri) {
    const uris = await files('readonly', (store) =>
      promisifyRequest(store.getAllKeys(getDirectoryRange(directoryUri))),
    );
    return uris.map((uri) => String(uri).slice(directoryUri.length));
  },

  getFileSize: async (uri) => (await get<Blob>(uri, files))?.size ?? null,

  async calculateHash(uri) {
    const bytes = await (await readBlob(uri)).arrayBuffer();
    return encodeBase64(await crypto.subtle.digest('SHA-1', bytes));
  },

  readText: async (uri) => (await readBlob(uri)).text(),

  readBase64: async (uri) => encodeBase64(await (await readBlob(uri)).arrayBuffer()),

  async readBytes(uri, offset, length) {
    const blob = await readBlob(uri);
    return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  },

  writeText: (uri, text) => writeBlob(uri, new Blob([text])),

  async appendBytes(uri, bytes) {
    const blob = (await get<Blob>(uri, files)) ?? new Blob();
    await writeBlob(uri, new Blob([blob, bytes.slice()]));
  },

  async moveFile(sourceUri, destinationUri) {
    await writeBlob(destinationUri, await readBlob(sourceUri));
    await del(sourceUri, files);
  },

  deleteFile: (uri) => del(uri, files),

  deleteDirectory: (directoryUri) =>
    files('readwrite', (store) => {
      store.delete(getDirectoryRange(directoryUri));
      return promisifyRequest(store.transaction);
    }),
};
