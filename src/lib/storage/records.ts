import { z } from 'zod/v3';

import { draftSchema, entrySchema } from '@/types/journal';
import { pregnancyListSchema } from '@/types/pregnancy';
import { entitlementSchema, settingsSchema } from '@/types/settings';

const SCHEMA_VERSION = 1;
export const KEY_PREFIX = 'plumlet.';
const ENTRY_KEY_PREFIX = `${KEY_PREFIX}entry.`;
const DRAFT_KEY_PREFIX = `${KEY_PREFIX}draft.`;

/** Present while a repair or a reset is unfinished. Its value is no record, so every load fails. */
export const RECOVERY_MARKER_KEY = `${KEY_PREFIX}recoveryInProgress`;

// Android cannot read back a value above about 2 MB. A UTF-16 code unit takes at most 3 bytes.
export const MAX_RECORD_LENGTH = 600_000;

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

const versionSchema = z.object({ schemaVersion: z.number().int().positive() });
const revisionSchema = z.object({ revision: z.number().int().positive() });

export class NewerSchemaError extends Error {}

export function getRecordKey(record: DataRecord): string {
  if (record.kind === 'entry') return `${ENTRY_KEY_PREFIX}${record.data.id}`;
  if (record.kind === 'draft') return `${DRAFT_KEY_PREFIX}${record.data.entryId}`;
  return `${KEY_PREFIX}${record.kind}`;
}

/** Whether `key` belongs to an entry or a draft. */
export function isJournalKey(key: string): boolean {
  return key.startsWith(ENTRY_KEY_PREFIX) || key.startsWith(DRAFT_KEY_PREFIX);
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

/** Returns `null` unless `text` is a valid record for `key`. Throws only `NewerSchemaError`. */
export function tryParseRecord(key: string, text: string | null): StoredRecord | null {
  if (text === null) return null;
  try {
    const record = parseRecord(text);
    return getRecordKey(record) === key ? record : null;
  } catch (error) {
    if (error instanceof NewerSchemaError) throw error;
    return null;
  }
}
