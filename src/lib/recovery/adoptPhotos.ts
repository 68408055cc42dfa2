import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';

import type { Services } from '@/services';
import { calendarDateSchema, type CalendarDate, type Size } from '@/types/common';
import type { Entry, Photo } from '@/types/journal';
import type { PregnancyList } from '@/types/pregnancy';

import { getToday, isDateInRange } from '../dates/calendarDate';
import { createTimestamp } from '../dates/timestamp';
import { listPregnancyViews } from '../pregnancy/pregnancyView';
import { getPhotoUri } from '../storage/paths';

export const ADOPTED_ENTRY_TITLE = 'Recovered photos';

// Keeps the record far below `MAX_RECORD_LENGTH`.
const MAX_PHOTOS_PER_ENTRY = 500;

// A file that cannot be decoded is adopted too, since maintenance would otherwise delete it.
const FALLBACK_SIZE = { width: 1, height: 1 };

async function readImageSize({ imageProcessor }: Services, uri: string): Promise<Size> {
  const image = await imageProcessor.decodeImage(uri).catch(() => null);
  if (!image) return FALLBACK_SIZE;
  const { width, height } = image;
  image.release();
  return { width, height };
}

async function createPhoto(
  services: Services,
  fileName: string,
  date: CalendarDate,
): Promise<Photo> {
  const uri = getPhotoUri(services.fileStore, fileName);
  return {
    id: services.device.createId(),
    fileName,
    takenAt: `${date}T12:00:00`,
    ...(await readImageSize(services, uri)),
    source: 'import',
    // The hash of the picked file was lost with the record. Its substitute must be unique too.
    contentHash: await services.fileStore.calculateHash(uri).catch(() => fileName),
  };
}

function parseCaptureDay(fileName: string): CalendarDate {
  return calendarDateSchema.catch(getToday()).parse(fileName.slice(0, 10));
}

/**
 * Builds one entry for each capture day of `fileNames`, in the pregnancy that covers the day, else
 * in the active or the latest one. With no pregnancy, the entries share a new `pregnancyId`.
 */
export async function adoptPhotos(
  services: Services,
  fileNames: string[],
  list: PregnancyList,
): Promise<Entry[]> {
  const views = listPregnancyViews(list, getToday());
  const fallbackPregnancyId = views[0]?.id ?? services.device.createId();
  const createdAt = createTimestamp();
  const entries: Entry[] = [];

  for (const [date, dayFileNames] of Object.entries(groupBy(fileNames, parseCaptureDay))) {
    const view = views.find(({ entryDateRange }) => isDateInRange(date, entryDateRange));
    const dayPhotos: Photo[] = [];
    for (const fileName of dayFileNames)
      dayPhotos.push(await createPhoto(services, fileName, date));

    for (const photos of chunk(dayPhotos, MAX_PHOTOS_PER_ENTRY)) {
      entries.push({
        id: services.device.createId(),
        pregnancyId: view?.id ?? fallbackPregnancyId,
        date,
        title: ADOPTED_ENTRY_TITLE,
        body: '',
        photos,
        createdAt,
        updatedAt: createdAt,
      });
    }
  }
  return entries;
}
