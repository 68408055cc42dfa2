import { z } from 'zod/v3';

import { idSchema, timestampSchema } from '@/types/common';
import { entrySchema, type Entry } from '@/types/journal';
import { pregnancySchema } from '@/types/pregnancy';
import { settingsSchema } from '@/types/settings';

export const FORMAT_NAME = 'plumlet-backup';
export const FORMAT_VERSION = 1;

export const MANIFEST_PATH = 'manifest.json';
export const READABLE_JOURNAL_PATH = 'journal.html';
export const PHOTO_DIRECTORY = 'photos/';
export const THUMBNAIL_DIRECTORY = 'thumbnails/';

/** The fields that every format version keeps. */
export const manifestHeaderSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.number().int().positive(),
});

function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map(({ id }) => id)).size === items.length;
}

export const manifestSchema = manifestHeaderSchema
  .extend({
    createdAt: timestampSchema,
    settings: settingsSchema,
    pregnancies: z.array(pregnancySchema).refine(hasUniqueIds, 'Each id must be unique'),
    activePregnancyId: idSchema.nullable(),
    entries: z.array(entrySchema).refine(hasUniqueIds, 'Each id must be unique'),
  })
  .refine(({ pregnancies, activePregnancyId, entries }) => {
    const ids = new Set(pregnancies.map(({ id }) => id));
    return (
      (activePregnancyId === null || ids.has(activePregnancyId)) &&
      entries.every(({ pregnancyId }) => ids.has(pregnancyId))
    );
  }, 'activePregnancyId and each pregnancyId must be an id in pregnancies');
export type Manifest = z.infer<typeof manifestSchema>;

/** Each name once, although two entries can refer to the same file. */
export function listEntryFileNames(entries: Entry[]): string[] {
  return [...new Set(entries.flatMap(({ photos }) => photos.map(({ fileName }) => fileName)))];
}
