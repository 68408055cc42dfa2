import type { Services } from '@/services';
import type { KeyValueStore } from '@/services/keyValueStore';

import { getPhotoUri } from './paths';
import {
  getRecordKey,
  KEY_PREFIX,
  NewerSchemaError,
  tryParseRecord,
  type StoredRecord,
} from './records';
import { listReplicas, type Replica } from './replicas';
import { collectKnownPregnancyIds } from './storedData';

export type StorageServices = Pick<Services, 'keyValueStore' | 'fileStore'>;

export type LoadFailure = 'unreadable' | 'missingRecords' | 'newerVersion';

export interface LoadedRecords {
  records: StoredRecord[];
  replicas: Replica[];
}

export type LoadResult = LoadedRecords | { failure: LoadFailure };

export async function listRecordKeys(keyValueStore: KeyValueStore): Promise<string[]> {
  return (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

async function readRecords(keyValueStore: KeyValueStore): Promise<StoredRecord[]> {
  const keys = await listRecordKeys(keyValueStore);
  if (keys.length === 0) return [];
  // Every value is parsed, so that an invalid record cannot hide one of a newer version.
  const values = await keyValueStore.multiGet(keys);
  const records = values.flatMap(([key, text]) => tryParseRecord(key, text) ?? []);
  if (records.length < keys.length) {
    throw new Error(`Expected ${keys.length} valid records, received ${records.length}`);
  }
  return records;
}

/** A replica is written after its record, so a newer replica means that the store lost a write. */
function hasLostWrites({ records, replicas }: LoadedRecords): boolean {
  const revisions = new Map(records.map((record) => [getRecordKey(record), record.revision]));
  return replicas.some(({ key, revision }) => revision > (revisions.get(key) ?? 0));
}

async function hasUnownedData(
  services: StorageServices,
  records: StoredRecord[],
): Promise<boolean> {
  const entryRecords = records.filter((record) => record.kind === 'entry');
  const list = records.find((record) => record.kind === 'pregnancyList')?.data;
  if (!list) {
    const photoFileNames = await services.fileStore.listFileNames(getPhotoUri(services.fileStore));
    return entryRecords.length > 0 || photoFileNames.length > 0;
  }
  const knownIds = collectKnownPregnancyIds(list);
  return entryRecords.some(({ data }) => !knownIds.has(data.pregnancyId));
}

/**
 * Reads and validates every record, and writes nothing. AsyncStorage replaces a corrupt store with
 * an empty one, so the files on disk decide whether an empty store is a first launch.
 */
export async function loadRecords(services: StorageServices): Promise<LoadResult> {
  try {
    const [records, replicas] = await Promise.all([
      readRecords(services.keyValueStore),
      listReplicas(services.fileStore),
    ]);
    if (hasLostWrites({ records, replicas }) || (await hasUnownedData(services, records))) {
      return { failure: 'missingRecords' };
    }
    return { records, replicas };
  } catch (error) {
    return { failure: error instanceof NewerSchemaError ? 'newerVersion' : 'unreadable' };
  }
}
