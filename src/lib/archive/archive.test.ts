import { createHash } from 'node:crypto';

import { zipSync } from 'fflate';

import { createFakeFileStore } from '../../../test/fakes/fileStore';
import { ArchiveError } from './archiveError';
import { openArchiveFile } from './archiveFile';
import { writeArchive } from './archiveWriter';
import { readCentralDirectory } from './centralDirectory';
import { readEntry } from './readEntry';

const ARCHIVE_URI = 'file:///container-a/cache/archive.zip';
const MEBIBYTE = 1024 * 1024;

let fileStore;

beforeEach(() => {
  fileStore = createFakeFileStore();
});

const createIncompressibleBytes = (outputLength) =>
  createHash('shake128', { outputLength }).digest();

async function readFirstEntry(uri) {
  const file = await openArchiveFile(fileStore, uri);
  const [entry] = await readCentralDirectory(file);
  const chunks = [];
  await readEntry(file, entry, (bytes) => void chunks.push(bytes));
  return Buffer.concat(chunks);
}

function writeFiles(content, fileCount = 1) {
  const sourceUri = fileStore.writeCacheFile(content);
  return writeArchive(fileStore, ARCHIVE_URI, async ({ addFile }) => {
    for (let index = 0; index < fileCount; index += 1) await addFile(`${index}.jpg`, sourceUri);
  });
}

describe.each([0, 1, MEBIBYTE, 2.5 * MEBIBYTE])('an entry of %d bytes', (size) => {
  const content = createIncompressibleBytes(size);

  it('is read back as it was written', async () => {
    await writeFiles(content);
    expect(content.equals(await readFirstEntry(ARCHIVE_URI))).toBe(true);
  });

  it('is inflated', async () => {
    const uri = fileStore.writeCacheFile(zipSync({ 'a.jpg': content }));
    expect(content.equals(await readFirstEntry(uri))).toBe(true);
  });
});

it('buffers at most 2 MiB while it writes 30 MiB', async () => {
  const appendBytes = jest.spyOn(fileStore, 'appendBytes');
  await writeFiles(Buffer.alloc(0.75 * MEBIBYTE), 40);
  const writeSizes = appendBytes.mock.calls.map(([, bytes]) => bytes.length);
  expect(Math.max(...writeSizes)).toBeLessThan(2 * MEBIBYTE);
});

it('rejects when part of the archive did not reach the file', async () => {
  jest.spyOn(fileStore, 'appendBytes').mockResolvedValueOnce();
  await expect(writeFiles(Buffer.alloc(2 * MEBIBYTE))).rejects.toThrow('Archive size must be');
});

it('replaces an existing archive', async () => {
  await writeFiles('first');
  await writeFiles('second');
  expect(String(await readFirstEntry(ARCHIVE_URI))).toBe('second');
});

it('reads the zip64 directory of 65,536 entries', async () => {
  await writeFiles('', 65_536);
  const entries = await readCentralDirectory(await openArchiveFile(fileStore, ARCHIVE_URI));
  expect(entries.length).toBe(65_536);
});

it('returns the right content or an ArchiveError whichever byte is corrupt', async () => {
  const content = 'Plumlet '.repeat(20);
  const archive = zipSync({ 'a.txt': Buffer.from(content) });
  for (const corruptIndex of archive.keys()) {
    const bytes = archive.map((byte, index) => (index === corruptIndex ? ~byte : byte));
    const result = await readFirstEntry(fileStore.writeCacheFile(bytes)).then(
      String,
      (error) => error.constructor,
    );
    expect([content, ArchiveError]).toContain(result);
  }
});
