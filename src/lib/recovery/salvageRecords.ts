import type { KeyValueStore } from '@/services/keyValueStore';

import type { StorageServices } from '../storage/loadRecords';
import { RECOVERY_MARKER_KEY, tryParseRecord, type StoredRecord } from '../storage/records';
import { getReplicaFileUri, listReplicas, type Replica } from '../storage/replicas';

export interface RawValue {
  key: string;
  /** `null` when the value cannot be read at all. */
  text: string | null;
  /** Absent for a value of the key-value store. */
  replica?: Replica;
}

export interface Salvage {
  /** The valid records of the key-value store. */
  storeRecords: StoredRecord[];
  /** The valid replicas that are newer than the store's record, at most one for each key. */
  replicaRecords: StoredRecord[];
  invalidValues: RawValue[];
}

async function readValues(keyValueStore: KeyValueStore, keys: string[]) {
  if (keys.length === 0) return [];
  try {
    return await keyValueStore.multiGet(keys);
  } catch {
    // One unreadable value rejects the whole request, and AsyncStorage merges concurrent requests.
    const values: (readonly [string, string | null])[] = [];
    for (const key of keys) {
      values.push(...(await keyValueStore.multiGet([key]).catch(() => [[key, null] as const])));
    }
    return values;
  }
}

/**
 * Reads the newest valid version of each record from `storeKeys` and from the replicas, and writes
 * nothing. Rejects with `NewerSchemaError` when any of them has a newer schema version.
 */
export async function salvageRecords(
  { keyValueStore, fileStore }: StorageServices,
  storeKeys: string[],
): Promise<Salvage> {
  const salvage: Salvage = { storeRecords: [], replicaRecords: [], invalidValues: [] };
  const revisionsByKey = new Map<string, number>();

  function classifyValue(value: RawValue, validRecords: StoredRecord[]) {
    const record = tryParseRecord(value.key, value.text);
    if (record) {
      validRecords.push(record);
      revisionsByKey.set(value.key, record.revision);
    } else {
      salvage.invalidValues.push(value);
    }
  }

  const recordKeys = storeKeys.filter((key) => key !== RECOVERY_MARKER_KEY);
  for (const [key, text] of await readValues(keyValueStore, recordKeys)) {
    classifyValue({ key, text }, salvage.storeRecords);
  }

  const replicas = await listReplicas(fileStore);
  for (const replica of replicas.sort((first, second) => second.revision - first.revision)) {
    if (replica.revision <= (revisionsByKey.get(replica.key) ?? 0)) continue;
    const readReplica = () => fileStore.readText(getReplicaFileUri(fileStore, replica));
    // The retry separates a transient error from a file that is not valid UTF-8.
    const text = await readReplica()
      .catch(readReplica)
      .catch(() => null);
    classifyValue({ key: replica.key, text, replica }, salvage.replicaRecords);
  }
  return salvage;
}
