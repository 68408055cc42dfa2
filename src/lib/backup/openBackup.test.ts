import { strToU8, zipSync } from 'fflate';

import { addEntry, createPregnancyContext } from '../../../test/support/builders';
import {
  createBackupBytes,
  readManifest,
  restoreBackupBytes,
  snapshotStorage,
  zipManifest,
} from '../../../test/support/storage';

let context;
let bytes;
let manifest;
let entry;

beforeEach(async () => {
  context = await createPregnancyContext();
  entry = await addEntry(context, { title: 'A', photoCount: 1 });
  bytes = await createBackupBytes(context);
  manifest = readManifest(bytes);
});

/** Sets a 32-bit field of the manifest's central directory header. */
function zipWithHeaderField(offset, value) {
  const archive = Buffer.from(zipManifest(manifest));
  archive.writeUInt32LE(value, archive.lastIndexOf('PK\x01\x02') + offset);
  return archive;
}

const zipEntries = (...entries) => zipManifest({ ...manifest, entries });
const zipWithPath = (path) => zipManifest(manifest, { [path]: strToU8('x') });

it.each([
  ['an empty file', () => '', 'isn’t a Plumlet backup'],
  ['a file that contains only {}', () => '{}', 'isn’t a Plumlet backup'],
  ['a zip without a manifest', () => zipSync({}), 'doesn’t hold a Plumlet backup'],
  ['a manifest that contains only {}', () => zipManifest({}), 'doesn’t hold a Plumlet backup'],
  ['a truncated backup', () => bytes.subarray(0, -30), 'is incomplete'],
  ['a newer format version', () => zipManifest({ ...manifest, formatVersion: 2 }), 'newer version'],
  ['a manifest that is not JSON', () => zipSync({ 'manifest.json': strToU8('{') }), 'is damaged'],
  ['a manifest with a wrong CRC', () => zipWithHeaderField(16, 1), 'is damaged'],
  ['a manifest larger than its declared size', () => zipWithHeaderField(24, 10), 'is damaged'],
  [
    'an entry without its pregnancy',
    () => zipEntries({ ...entry, pregnancyId: entry.id }),
    'is damaged',
  ],
  ['a repeated entry id', () => zipEntries(entry, entry), 'is damaged'],
  [
    'a photo name with a path',
    () => zipEntries({ ...entry, photos: [{ ...entry.photos[0], fileName: '../a.jpg' }] }),
    'is damaged',
  ],
  ['an encrypted manifest', () => zipWithHeaderField(8, 1), 'has a password'],
  ['an oversized manifest', () => zipWithHeaderField(24, 50_000_001), 'too large'],
  ['an oversized entry', () => zipEntries({ ...entry, body: 'x'.repeat(600_001) }), 'too large'],
  ['a parent path', () => zipWithPath('photos/../../a.jpg'), 'outside itself'],
  ['a parent path with backslashes', () => zipWithPath('..\\a.jpg'), 'outside itself'],
  ['an absolute path', () => zipWithPath('/a.jpg'), 'outside itself'],
])('rejects %s and changes nothing', async (_name, createFile, expectedMessage) => {
  const snapshot = snapshotStorage(context.services);
  await expect(restoreBackupBytes(context, createFile())).rejects.toThrow(expectedMessage);
  expect(snapshotStorage(context.services)).toEqual(snapshot);
});
