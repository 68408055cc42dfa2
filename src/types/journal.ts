import { z } from 'zod/v3';

import { calendarDateSchema, idSchema, timestampSchema } from './common';
import type { Trimester } from './pregnancy';

const photoSourceSchema = z.enum(['camera', 'library', 'import']);
export type PhotoSource = z.infer<typeof photoSourceSchema>;

export const photoSchema = z.object({
  id: idSchema,
  /** `<capture day>_<id>.jpg`, in both the photo and the thumbnail directory. */
  fileName: z.string().regex(/^[\w-]+\.jpg$/),
  /** The camera's wall-clock time, `YYYY-MM-DDTHH:mm:ss`, with no time zone. */
  takenAt: z.string().datetime({ local: true }),
  width: z.number().int().positive(),
  height: z.number().int().positive(),
  source: photoSourceSchema,
  /** Hash of the picked file's bytes, for duplicate detection. */
  contentHash: z.string(),
});
export type Photo = z.infer<typeof photoSchema>;

export const entrySchema = z.object({
  id: idSchema,
  pregnancyId: idSchema,
  date: calendarDateSchema,
  title: z.string(),
  body: z.string(),
  photos: z.array(photoSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Entry = z.infer<typeof entrySchema>;

/**
 * Unsaved editor state. Photos are a difference from the entry, so saving an old draft keeps the
 * photos that an import added to the entry in the meantime.
 */
export const draftSchema = z.object({
  entryId: idSchema,
  pregnancyId: idSchema,
  date: calendarDateSchema,
  title: z.string(),
  body: z.string(),
  addedPhotos: z.array(photoSchema),
  removedPhotoIds: z.array(idSchema),
  /** Set while the picker is open, because Android can end the process at that time. */
  pendingPhotoSource: photoSourceSchema.nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

export type JournalFilter =
  { type: 'all' } | { type: 'trimester'; trimester: Trimester } | { type: 'week'; week: number };
