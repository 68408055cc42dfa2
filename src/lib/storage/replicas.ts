import type { FileStore } from '@/services/fileStore';

import { getReplicaUri } from './paths';
import type { DataRecord } from './records';

/**
 * A file that holds a second copy of a record. The revision is part of the file name, so a
 * directory listing shows which replicas are out of date, and an update never overwrites a file.
 */
export interface Replica {
  key: string;
  revision: number;
}

const FILE_NAME_PATTERN = /^(.+)\.(\d+)\.json$/;

/** Drafts change with typing, and the app store holds the entitlement. */
export function isReplicated(record: DataRecord): boolean {
  return record.kind !== 'draft' && record.kind !== 'entitlement';
}

export function getReplicaFileUri(fileStore: FileStore, { key, revision }: Replica): string {
  return getReplicaUri(fileStore, `${key}.${revision}.json`);
}

export async function listReplicas(fileStore: FileStore): Promise<Replica[]> {
  const fileNames = await fileStore.listFileNames(getReplicaUri(fileStore));
  return fileNames.flatMap((fileName) => {
    const [, key, revision] = FILE_NAME_PATTERN.exec(fileName) ?? [];
    return key ? [{ key, revision: Number(revision) }] : [];
  });
}
