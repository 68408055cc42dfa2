import type { AppContext } from '@/lib/appContext';
import { addDays, getToday } from '@/lib/dates/calendarDate';
import { createPhotoFileName } from '@/lib/photos/photoFiles';
import { getPhotoUri, getThumbnailUri } from '@/lib/storage/paths';
import type { Entry, Photo } from '@/types/journal';

import { readBlob, writeBlob } from '../browser/fileStore';
import { seedPregnancy } from './seedPregnancy';

const ELAPSED_DAYS = 263;

/** Both files of the copy hold the sample's thumbnail, so thousands fit in a browser profile. */
async function copySamplePhoto(
  { services }: AppContext,
  sample: Photo,
  takenAt: string,
): Promise<Photo> {
  const { device, fileStore } = services;
  const id = device.createId();
  const fileName = createPhotoFileName(id, takenAt);
  const blob = new Blob([await readBlob(getThumbnailUri(fileStore, sample.fileName))]);
  await Promise.all(
    [getPhotoUri, getThumbnailUri].map((getUri) => writeBlob(getUri(fileStore, fileName), blob)),
  );
  return { ...sample, id, fileName, takenAt, contentHash: id };
}

function getCyclicItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** Seeds the sample journal, then repeats its text and photos up to the given totals. */
export async function seedBulkJournal(
  context: AppContext,
  entryCount: number,
  photoCount: number,
): Promise<void> {
  await seedPregnancy(context, { elapsedDays: ELAPSED_DAYS });
  const sampleEntries = context.database.getData().entries;
  const samplePhotos = sampleEntries.flatMap((entry) => entry.photos);
  const newEntryCount = entryCount - sampleEntries.length;

  const entries = Array.from({ length: newEntryCount }, (_, index): Entry => {
    const sample = getCyclicItem(sampleEntries, index);
    return {
      ...sample,
      id: context.services.device.createId(),
      date: addDays(getToday(), -Math.floor((index / newEntryCount) * ELAPSED_DAYS)),
      title: `${sample.title} (${index + 1})`,
      body: Array(1 + (index % 8))
        .fill(sample.body)
        .join(' '),
      photos: [],
    };
  });
  for (let index = 0; index < photoCount - samplePhotos.length; index += 1) {
    const entry = getCyclicItem(entries, index);
    entry.photos.push(
      await copySamplePhoto(context, getCyclicItem(samplePhotos, index), `${entry.date}T12:00:00`),
    );
  }
  await context.database.write((writer) =>
    writer.putRecords(entries.map((data) => ({ kind: 'entry', data }))),
  );
}
