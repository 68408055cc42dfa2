import chunk from 'lodash/chunk';

import type { Photo } from '@/types/journal';

import { deletePhotoFiles } from '../photos/photoFiles';
import type { LoadedRecords, StorageServices } from './loadRecords';
import { getRecordKey, serializeRecord, type DataRecord, type StoredRecord } from './records';
import { getReplicaFileUri, isReplicated } from './replicas';

const WRITE_BATCH_SIZE = 200;

export interface RecordWriter {
  listRecords(): StoredRecord[];
  /** Deletes the files of those `photos` that no stored record refers to. Never rejects. */
  deleteUnreferencedPhotos(photos: Photo[]): Promise<void>;
  /** Commits with one write to the key-value store. */
  putRecord(record: DataRecord): Promise<void>;
  /** Not atomic: after a failure, the records up to some index are committed. */
  putRecords(records: DataRecord[]): Promise<void>;
  deleteRecords(records: DataRecord[]): Promise<void>;
  /** Writes the replicas that an error or an interruption left missing or out of date. */
  synchronizeReplicas(): Promise<void>;
}

function listRecordPhotos(record: DataRecord): Photo[] {
  if (record.kind === 'entry') return record.data.photos;
  return record.kind === 'draft' ? record.data.addedPhotos : [];
}

/** Keeps the key-value store and the replica files consistent. Calls must not overlap. */
export function createRecordWriter(
  { keyValueStore, fileStore }: StorageServices,
  loaded: LoadedRecords,
): RecordWriter {
  const recordsByKey = new Map(loaded.records.map((record) => [getRecordKey(record), record]));
  const replicaRevisionsByKey = new Map<string, Set<number>>();

  function getReplicaRevisions(key: string): Set<number> {
    const revisions = replicaRevisionsByKey.get(key) ?? new Set();
    replicaRevisionsByKey.set(key, revisions);
    return revisions;
  }

  // During a repair, a replica can be ahead of the store.
  function getNextRevision(key: string): number {
    return Math.max(recordsByKey.get(key)?.revision ?? 0, ...getReplicaRevisions(key)) + 1;
  }

  async function deleteReplicas(key: string, keptRevision?: number) {
    const revisions = getReplicaRevisions(key);
    for (const revision of revisions) {
      if (revision === keptRevision) continue;
      await fileStore.deleteFile(getReplicaFileUri(fileStore, { key, revision }));
      revisions.delete(revision);
    }
  }

  async function updateReplica(key: string, record: StoredRecord) {
    if (!isReplicated(record)) return;
    const { revision } = record;
    const revisions = getReplicaRevisions(key);
    if (!revisions.has(revision)) {
      await fileStore.writeText(
        getReplicaFileUri(fileStore, { key, revision }),
        serializeRecord(record),
      );
      revisions.add(revision);
    }
    await deleteReplicas(key, revision);
  }

  // iOS keeps a rejected write in memory and persists it with the next successful one.
  async function rollBackKeys(keys: string[]) {
    await Promise.allSettled(
      keys.map((key) => {
        const record = recordsByKey.get(key);
        return record
          ? keyValueStore.setItem(key, serializeRecord(record))
          : keyValueStore.multiRemove([key]);
      }),
    );
  }

  async function putBatch(records: DataRecord[]) {
    const updates = records.map((record) => {
      const key = getRecordKey(record);
      return { key, record: { ...record, revision: getNextRevision(key) } };
    });
    const pairs = updates.map(({ key, record }) => [key, serializeRecord(record)] as const);
    try {
      await keyValueStore.multiSet(pairs);
    } catch (error) {
      await rollBackKeys(updates.map(({ key }) => key));
      throw error;
    }
    for (const { key, record } of updates) {
      recordsByKey.set(key, record);
      // The record is committed. `synchronizeReplicas` retries a failed replica at the next launch.
      await updateReplica(key, record).catch(() => {});
    }
  }

  const listRecords = () => [...recordsByKey.values()];

  for (const { key, revision } of loaded.replicas) getReplicaRevisions(key).add(revision);

  return {
    listRecords,

    async deleteUnreferencedPhotos(photos) {
      if (photos.length === 0) return;
      const photosByFileName = new Map(photos.map((photo) => [photo.fileName, photo]));
      for (const record of recordsByKey.values()) {
        for (const { fileName } of listRecordPhotos(record)) photosByFileName.delete(fileName);
      }
      await deletePhotoFiles(fileStore, [...photosByFileName.values()]);
    },

    putRecord: (record) => putBatch([record]),

    async putRecords(records) {
      for (const batch of chunk(records, WRITE_BATCH_SIZE)) await putBatch(batch);
    },

    async deleteRecords(records) {
      const keys = records.map(getRecordKey);
      if (keys.length === 0) return;
      for (const key of keys) await deleteReplicas(key);
      await keyValueStore.multiRemove(keys);
      for (const key of keys) recordsByKey.delete(key);
    },

    async synchronizeReplicas() {
      for (const [key, record] of recordsByKey) {
        const revisions = getReplicaRevisions(key);
        const isCurrent = revisions.size === 1 && revisions.has(record.revision);
        if (!isCurrent) await updateReplica(key, record);
      }
    },
  };
}
