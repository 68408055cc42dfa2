import { strToU8, unzipSync, zipSync } from 'fflate';

import { createBackup } from '@/lib/backup/createBackup';
import { openBackup } from '@/lib/backup/openBackup';
import { restoreBackup } from '@/lib/backup/restoreBackup';
import { repairJournal } from '@/lib/recovery/repairJournal';
import { getPhotoUri, getReplicaUri } from '@/lib/storage/paths';
import { runMaintenance } from '@/lib/storage/runMaintenance';

import { createFakeFileStore } from '../fakes/fileStore';
import { loadContext } from './builders';
import { createTestServices } from './createTestServices';

export const PREGNANCY_LIST_KEY = 'plumlet.pregnancyList';

export const getEntryKey = (entry) => `plumlet.entry.${entry.id}`;
export const getEntries = (context) => context.database.getData().entries;
export const getLoadFailure = (context) => context.database.store.getState().failure;

export function readPhoto({ services: { fileStore } }, photo) {
  return fileStore.files.get(getPhotoUri(fileStore, photo.fileName));
}

export function listPhotoDirectory({ fileStore }) {
  return fileStore.listFileNames(getPhotoUri(fileStore));
}

export function listCacheDirectory({ fileStore }) {
  return fileStore.listFileNames(fileStore.cacheDirectory);
}

/** Stores the state that an interrupted deletion of the only pregnancy leaves. */
export function markDeletionPending({ database, pregnancyId }) {
  const data = { pregnancies: [], activePregnancyId: null, pendingDeletionIds: [pregnancyId] };
  return database.write((writer) => writer.putRecord({ kind: 'pregnancyList', data }));
}

export function putEntries({ database }, entries) {
  const records = entries.map((data) => ({ kind: 'entry', data }));
  return database.write((writer) => writer.putRecords(records));
}

/** The key-value store and the files of the document directory, by relative path. */
export function snapshotStorage({ keyValueStore, fileStore }) {
  const files = [...fileStore.files]
    .filter(([uri]) => uri.startsWith(fileStore.documentDirectory))
    .map(([uri, bytes]) => [uri.slice(fileStore.documentDirectory.length), bytes]);
  return { values: new Map(keyValueStore.values), files: new Map(files) };
}

/** A new simulated phone that holds a `snapshotStorage` result. */
export function createServicesFromSnapshot({ values, files }, containerUri) {
  const services = createTestServices({ fileStore: createFakeFileStore(containerUri) });
  const { keyValueStore, fileStore } = services;
  for (const [key, value] of values) keyValueStore.values.set(key, value);
  for (const [path, bytes] of files) fileStore.files.set(fileStore.documentDirectory + path, bytes);
  return services;
}

/** Loads the data and, when it is valid, runs maintenance, as a launch does. */
export async function restartContext(services) {
  const context = await loadContext(services);
  if (!getLoadFailure(context)) await runMaintenance(context);
  return context;
}

/** Restarts into Recovery, repairs, and restarts again. */
export async function repairAndRestart(services) {
  const report = await repairJournal(await loadContext(services));
  return { ...(await restartContext(services)), report };
}

/** Replaces the value of `key` in the store and in each of its replicas. */
export function corruptEveryCopy({ keyValueStore, fileStore }, key, text = '{"schemaVer') {
  keyValueStore.values.set(key, text);
  for (const uri of fileStore.files.keys()) {
    if (uri.startsWith(getReplicaUri(fileStore, key))) fileStore.files.set(uri, Buffer.from(text));
  }
}

export async function createBackupBytes(context) {
  return context.services.fileStore.readFile((await createBackup(context)).uri);
}

export function openBackupBytes({ services: { fileStore } }, bytes) {
  return openBackup(fileStore, fileStore.writeCacheFile(bytes));
}

export async function restoreBackupBytes(context, bytes, options) {
  return restoreBackup(context, await openBackupBytes(context, bytes), options);
}

export function readManifest(backupBytes) {
  return JSON.parse(Buffer.from(unzipSync(backupBytes)['manifest.json']).toString());
}

export function zipManifest(manifest, otherFiles = {}) {
  return zipSync({ 'manifest.json': strToU8(JSON.stringify(manifest)), ...otherFiles });
}
