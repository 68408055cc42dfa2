import type { LoadedRecords, StorageServices } from './loadRecords';
import { getRecordKey, serializeRecord, type DataRecord, type StoredRecord } from './records';
import { getReplicaFileUri, isReplicated } from './replicas';

export interface RecordWriter {
  /** Commits with one write to the key-value store. */
  putRecord(record: DataRecord): Promise<void>;
  deleteRecords(records: DataRecord[]): Promise<void>;
  /** Writes the replicas that an error or an interruption left missing or out of date. */
  synchronizeReplicas(): Promise<void>;
}

/** Keeps the key-value store and the replica files in step. Calls must not overlap. */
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

  for (const { key, revision } of loaded.replicas) getReplicaRevisions(key).add(revision);

  return {
    async putRecord(record) {
      const key = getRecordKey(record);
      const storedRecord = { ...record, revision: (recordsByKey.get(key)?.revision ?? 0) + 1 };
      await keyValueStore.setItem(key, serializeRecord(storedRecord));
      recordsByKey.set(key, storedRecord);
      // The record is committed. `synchronizeReplicas` retries a failed replica at the next launch.
      await updateReplica(key, storedRecord).catch(() => {});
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
