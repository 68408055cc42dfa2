import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { createNativeFileStore } from '@/services/native/fileStore';

import { File, openHandles, Paths } from './expoFileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('./expoFileSystemMock'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./expoFileSystemMock'));

let containerPath;
let fileStore;
let directoryUri;
let uri;

beforeEach(() => {
  // Both platforms report percent-encoded directory URIs that end with a slash.
  containerPath = mkdtempSync(join(tmpdir(), 'plumlet container '));
  const containerUri = pathToFileURL(containerPath).href;
  Object.assign(Paths, {
    document: { uri: `${containerUri}/Documents/` },
    cache: { uri: `${containerUri}/Caches/` },
  });
  fileStore = createNativeFileStore();
  directoryUri = `${fileStore.documentDirectory}photos/`;
  uri = `${directoryUri}a.jpg`;
});

afterEach(() => rmSync(containerPath, { recursive: true }));

describe('for a path that does not exist', () => {
  it.each([
    ['listFileNames', []],
    ['getFileSize', null],
    ['deleteFile', undefined],
    ['deleteDirectory', undefined],
  ])('%s resolves to %p', async (methodName, expected) => {
    expect(await fileStore[methodName](uri)).toEqual(expected);
  });

  it('calculateHash rejects', async () => {
    await expect(fileStore.calculateHash(uri)).rejects.toThrow('No MD5 digest');
  });
});

describe('writeText', () => {
  beforeEach(() => fileStore.writeText(uri, 'first'));

  it('replaces the content', async () => {
    await fileStore.writeText(uri, '小梅');
    expect(await fileStore.readText(uri)).toBe('小梅');
  });

  it('leaves no temporary file', async () => {
    expect(await fileStore.listFileNames(directoryUri)).toEqual(['a.jpg']);
  });

  it('keeps the previous content when the write stops halfway', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writePartially() {
      this.write('sec');
      throw new Error('ENOSPC');
    });
    await expect(fileStore.writeText(uri, 'second')).rejects.toThrow('ENOSPC');
    expect(await fileStore.readText(uri)).toBe('first');
  });
});

describe('after two appends', () => {
  beforeEach(async () => {
    await fileStore.appendBytes(uri, Uint8Array.of(1, 2));
    await fileStore.appendBytes(uri, Uint8Array.of(3, 4));
  });

  it('reads a range', async () => {
    expect([...(await fileStore.readBytes(uri, 1, 2))]).toEqual([2, 3]);
  });

  it('reads fewer bytes at the end of the file', async () => {
    expect([...(await fileStore.readBytes(uri, 3, 10))]).toEqual([4]);
  });

  it('closes the handle of a failed read', async () => {
    await expect(fileStore.readBytes(uri, 0, -1)).rejects.toThrow();
    expect(openHandles.size).toBe(0);
  });

  it('moves the file into a new directory', async () => {
    const destinationUri = `${fileStore.cacheDirectory}exports/b.jpg`;
    await fileStore.moveFile(uri, destinationUri);
    expect(await Promise.all([uri, destinationUri].map(fileStore.getFileSize))).toEqual([null, 4]);
  });

  it('deletes the directory with its files', async () => {
    await fileStore.deleteDirectory(directoryUri);
    expect(await fileStore.getFileSize(uri)).toBeNull();
  });
});
