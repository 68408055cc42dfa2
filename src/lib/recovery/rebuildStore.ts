import type { Services } from '@/services';

import { listRecordKeys } from '../storage/loadRecords';
import { getQuarantineUri } from '../storage/paths';
import { RECOVERY_MARKER_KEY } from '../storage/records';
import { createRecordWriter, type RecordWriter } from '../storage/recordWriter';
import { getReplicaFileUri, listReplicas } from '../storage/replicas';
import { createEmptyData, upsertRecords, type StoredData } from '../storage/storedData';
import { salvageRecords, type RawValue } from './salvageRecords';

export interface RebuiltStore {
  writer: RecordWriter;
  getData(): StoredData;
  /** The keys of which the store or a replica held an invalid value. */
  invalidKeys: Set<string>;
}

async function quarantineValue(
  { device, fileStore, keyValueStore }: Services,
  { key, text, replica }: RawValue,
) {
  const uri = getQuarantineUri(fileStore, `${device.createId()}.txt`);
  if (replica) return fileStore.moveFile(getReplicaFileUri(fileStore, replica), uri);
  if (text) await fileStore.writeText(uri, text);
  await keyValueStore.multiRemove([key]);
}

/**
 * The first half of a repair: quarantines the invalid values and copies newer replicas into the
 * store. It leaves the recovery marker set. Without the marker an interrupted repair could load,
 * and maintenance would delete the photos that `completeRepair` has yet to adopt.
 */
export async function rebuildStore(services: Services): Promise<RebuiltStore> {
  const { device, keyValueStore, fileStore } = services;
  const salvage = await salvageRecords(services, await listRecordKeys(keyValueStore));

  await keyValueStore.setItem(RECOVERY_MARKER_KEY, 'repair');
  for (const value of salvage.invalidValues) await quarantineValue(services, value);

  const writer = createRecordWriter(services, {
    records: salvage.storeRecords,
    replicas: await listReplicas(fileStore),
  });
  await writer.putRecords(salvage.replicaRecords);
  const emptyData = createEmptyData(device.getLocalePreferences().units);
  return {
    writer,
    getData: () => upsertRecords(emptyData, writer.listRecords()),
    invalidKeys: new Set(salvage.invalidValues.map(({ key }) => key)),
  };
}
