import * as z from 'zod';

import { draftSchema, entrySchema } from '@/types/journal';
import { pregnancyListSchema } from '@/types/pregnancy';
import { entitlementSchema, settingsSchema } from '@/types/settings';

export const SCHEMA_VERSION = 1;
export const KEY_PREFIX = 'plumlet.';

// Android cannot read back a value above about 2 MB. A UTF-16 code unit takes at most 3 bytes.
const MAX_RECORD_LENGTH = 600_000;

const recordSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('pregnancyList'), data: pregnancyListSchema }),
  z.object({ kind: z.literal('settings'), data: settingsSchema }),
  z.object({ kind: z.literal('entitlement'), data: entitlementSchema }),
  z.object({ kind: z.literal('entry'), data: entrySchema }),
  z.object({ kind: z.literal('draft'), data: draftSchema }),
]);
export type DataRecord = z.infer<typeof recordSchema>;

/** `revision` increases with each write to the record's key. */
export type StoredRecord = DataRecord & { revision: number };

const versionSchema = z.object({ schemaVersion: z.int().positive() });
const revisionSchema = z.object({ revision: z.int().positive() });

export class NewerSchemaError extends Error {}

export function getRecordKey(record: DataRecord): string {
  if (record.kind === 'entry') return `${KEY_PREFIX}entry.${record.data.id}`;
  if (record.kind === 'draft') return `${KEY_PREFIX}draft.${record.data.entryId}`;
  return `${KEY_PREFIX}${record.kind}`;
}

/** Throws for a record that `parseRecord` or the store could not read back. */
export function serializeRecord(record: StoredRecord): string {
  const { kind, data } = recordSchema.parse(record);
  const text = JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    revision: record.revision,
    kind,
    data,
  });
  if (text.length > MAX_RECORD_LENGTH) {
    throw new RangeError(
      `Record length must be at most ${MAX_RECORD_LENGTH}, received ${text.length}`,
    );
  }
  return text;
}

export function parseRecord(text: string): StoredRecord {
  const value: unknown = JSON.parse(text);
  const { schemaVersion } = versionSchema.parse(value);
  if (schemaVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(
      `schemaVersion must be at most ${SCHEMA_VERSION}, received ${schemaVersion}`,
    );
  }
  return { ...recordSchema.parse(value), revision: revisionSchema.parse(value).revision };
}
