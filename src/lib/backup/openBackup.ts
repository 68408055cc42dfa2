import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';

import type { FileStore } from '@/services/fileStore';

import { ArchiveError, assertWithinLimit, type ArchiveErrorCode } from '../archive/archiveError';
import { openArchiveFile, type ArchiveFile } from '../archive/archiveFile';
import { readCentralDirectory, type ArchiveEntry } from '../archive/centralDirectory';
import { readEntryText } from '../archive/readEntry';
import { UserFacingError } from '../errors';
import { MAX_RECORD_LENGTH } from '../storage/records';
import {
  FORMAT_VERSION,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  type Manifest,
} from './backupFormat';

// Sizes are uncompressed, in bytes.
const MAX_MANIFEST_SIZE = 50_000_000;
const MAX_FILE_SIZE = 100_000_000;
const MAX_TOTAL_SIZE = 200_000_000_000;
const MAX_JOURNAL_ENTRY_COUNT = 50_000;

const ERROR_MESSAGES: Record<ArchiveErrorCode | 'notBackup' | 'newerVersion', string> = {
  notArchive: 'This file isn’t a Plumlet backup. Look for a zip file named “Plumlet-backup”.',
  notBackup: 'This zip file doesn’t hold a Plumlet backup. Look for one named “Plumlet-backup”.',
  newerVersion: 'This backup was made by a newer version of Plumlet. Update the app to restore it.',
  truncated: 'This backup is incomplete. It may not have finished copying or downloading.',
  corrupt: 'This backup is damaged and can’t be read. Try another copy of it.',
  unsupported:
    'This zip file has a password or an unusual compression. Unzip it and zip it again without one.',
  tooLarge: 'This file is too large to be a Plumlet backup.',
  unsafePath: 'This zip file points to files outside itself, so it wasn’t opened.',
};

export interface Backup {
  manifest: Manifest;
  file: ArchiveFile;
  /** `path` is relative to the manifest's directory. */
  findEntry(path: string): ArchiveEntry | undefined;
}

/** Zipping the backup again on a computer can put it inside a directory. */
function findManifestEntry(entries: ArchiveEntry[]): ArchiveEntry {
  const candidates = entries.filter(({ path }) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  const entry = minBy(candidates, ({ path }) => path.length);
  if (!entry) throw new UserFacingError(ERROR_MESSAGES.notBackup);
  return entry;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new UserFacingError(ERROR_MESSAGES.corrupt, { cause });
  }
}

function parseManifest(text: string): Manifest {
  const value = parseJson(text);
  const header = manifestHeaderSchema.safeParse(value).data;
  if (!header) throw new UserFacingError(ERROR_MESSAGES.notBackup);
  if (header.formatVersion > FORMAT_VERSION) throw new UserFacingError(ERROR_MESSAGES.newerVersion);

  const { data: manifest, error } = manifestSchema.safeParse(value);
  if (!manifest) throw new UserFacingError(ERROR_MESSAGES.corrupt, { cause: error });
  assertWithinLimit('entries.length', manifest.entries.length, MAX_JOURNAL_ENTRY_COUNT);
  for (const record of [manifest.pregnancies, ...manifest.entries]) {
    assertWithinLimit('Record length', JSON.stringify(record).length, MAX_RECORD_LENGTH);
  }
  return manifest;
}

async function readBackup(file: ArchiveFile): Promise<Backup> {
  const entries = await readCentralDirectory(file);
  const manifestEntry = findManifestEntry(entries);
  assertWithinLimit('Manifest size', manifestEntry.size, MAX_MANIFEST_SIZE);
  for (const { path, size } of entries) assertWithinLimit(`Size of ${path}`, size, MAX_FILE_SIZE);
  const totalSize = sumBy(entries, ({ size }) => size);
  assertWithinLimit('totalSize', totalSize, MAX_TOTAL_SIZE);

  const rootPath = manifestEntry.path.slice(0, -MANIFEST_PATH.length);
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  return {
    manifest: parseManifest(await readEntryText(file, manifestEntry)),
    file,
    findEntry: (path) => entriesByPath.get(`${rootPath}${path}`),
  };
}

/**
 * Validates the directory and the manifest of the file at `uri`, and reads no photo. Rejects with a
 * `UserFacingError` that names the cause when the file is not a usable backup.
 */
export async function openBackup(fileStore: FileStore, uri: string): Promise<Backup> {
  try {
    return await readBackup(await openArchiveFile(fileStore, uri));
  } catch (cause) {
    if (!(cause instanceof ArchiveError)) throw cause;
    throw new UserFacingError(ERROR_MESSAGES[cause.code], { cause });
  }
}
