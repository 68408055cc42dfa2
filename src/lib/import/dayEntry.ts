import type { CalendarDate } from '@/types/common';
import type { Entry, Photo } from '@/types/journal';

import type { AppContext } from '../appContext';
import { createTimestamp } from '../dates/timestamp';
import type { RecordWriter } from '../storage/recordWriter';

/** The oldest entry on `date`, else a new empty entry that is not stored yet. */
export function getDayEntry(
  { database, services }: AppContext,
  pregnancyId: string,
  date: CalendarDate,
): Entry {
  const oldestEntry = database
    .getData()
    .entries.find((entry) => entry.pregnancyId === pregnancyId && entry.date === date);
  if (oldestEntry) return oldestEntry;

  const createdAt = createTimestamp();
  const id = services.device.createId();
  return {
    id,
    pregnancyId,
    date,
    title: '',
    body: '',
    photos: [],
    createdAt,
    updatedAt: createdAt,
  };
}

export function writeEntryPhotos(
  writer: RecordWriter,
  entry: Entry,
  photos: Photo[],
): Promise<void> {
  const updatedAt = createTimestamp(entry.updatedAt);
  return writer.putRecord({ kind: 'entry', data: { ...entry, photos, updatedAt } });
}
