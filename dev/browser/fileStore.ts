import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';

import type { FileStore } from '@/services/fileStore';

import { getDevOption } from './devOptions';

const files = createStore('plumlet-files', 'files');

// IndexedDB copies the whole file on each append or move, which a phone does not. Cache files need
// not survive a reload, so their parts stay in memory until the file is moved or deleted.
const memoryFiles = new Map<string, Blob[]>();

// In Chromium, each stored `Blob` makes the next write slower. A small file without a MIME type is
// therefore stored as an `ArrayBuffer`.
const MAX_BUFFER_SIZE = 1024 * 1024;

async function findBlob(uri: string): Promise<Blob | undefined> {
  const parts = memoryFiles.get(uri);
  if (parts) return new Blob(parts, { type: parts[0]?.type });
  const content = await get<Blob | ArrayBuffer>(uri, files);
  return content instanceof ArrayBuffer ? new Blob([content]) : content;
}

function assertDiskSpace() {
  if (getDevOption('disk') === 'full') throw new Error('ENOSPC (No space left on device)');
}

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
  const blob = await findBlob(uri);
  if (!blob) throw new Error(`No file exists at uri ${uri}`);
  return blob;
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  assertDiskSpace();
  const isBuffer = blob.type === '' && blob.size <= MAX_BUFFER_SIZE;
  await set(uri, isBuffer ? await blob.arrayBuffer() : blob, files);
}

export async function writeCacheFile(blob: Blob): Promise<string> {
  const uri = `${browserFileStore.cacheDirectory}${crypto.randomUUID()}`;
  assertDiskSpace();
  memoryFiles.set(uri, [blob]);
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

  getFileSize: async (uri) => (await findBlob(uri))?.size ?? null,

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
    if (uri.startsWith(browserFileStore.documentDirectory)) {
      return writeBlob(uri, new Blob([(await findBlob(uri)) ?? '', bytes.slice()]));
    }
    assertDiskSpace();
    const parts = memoryFiles.get(uri) ?? [];
    parts.push(new Blob([bytes.slice()]));
    memoryFiles.set(uri, parts);
  },

  async moveFile(sourceUri, destinationUri) {
    await writeBlob(destinationUri, await readBlob(sourceUri));
    await browserFileStore.deleteFile(sourceUri);
  },

  async deleteFile(uri) {
    if (!memoryFiles.delete(uri)) await del(uri, files);
  },

  async deleteDirectory(directoryUri) {
    for (const uri of memoryFiles.keys()) {
      if (uri.startsWith(directoryUri)) memoryFiles.delete(uri);
    }
    await files('readwrite', (store) => {
      store.delete(getDirectoryRange(directoryUri));
      return promisifyRequest(store.transaction);
    });
  },
};
