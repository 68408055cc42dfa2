import type { Services } from '@/services';
import type { PickedPhoto } from '@/services/photoPicker';
import type { Entry, Photo } from '@/types/journal';

import type { AppContext } from '../appContext';
import { clampDate, isDateInRange } from '../dates/calendarDate';
import { inspectPhoto, type InspectedPhoto } from '../photos/inspectPhoto';
import { getLocalDate } from '../photos/localTime';
import { storePhotoFiles } from '../photos/photoFiles';
import { encodePhoto, encodeThumbnail } from '../photos/preparePhoto';
import { getWritablePregnancy } from '../pregnancy/getWritablePregnancy';
import { getExportUri, getPhotoUri } from '../storage/paths';
import { getDayEntry, writeEntryPhotos } from './dayEntry';
import type { ImportOutcome } from './importJob';

function findDuplicate(entries: Entry[], pregnancyId: string, contentHash: string) {
  for (const entry of entries) {
    if (entry.pregnancyId !== pregnancyId) continue;
    const photo = entry.photos.find((candidate) => candidate.contentHash === contentHash);
    if (photo) return { photo, date: entry.date };
  }
  return null;
}

/** Resolves to whether the file of `photo` was missing. */
async function restoreMissingFiles(services: Services, inspected: InspectedPhoto, photo: Photo) {
  const { fileStore } = services;
  if (await fileStore.getFileSize(getPhotoUri(fileStore, photo.fileName))) return false;
  const prepared = await encodePhoto(services, inspected, photo.source);
  await storePhotoFiles(fileStore, { ...prepared, photo });
  return true;
}

async function createTemporaryThumbnail(services: Services, inspected: InspectedPhoto) {
  const uri = getExportUri(services.fileStore, `${services.device.createId()}.jpg`);
  await services.fileStore.moveFile(await encodeThumbnail(services, inspected), uri);
  return uri;
}

/** Adds one photo to the entry of its capture day, with one record write. */
export async function importPhoto(
  context: AppContext,
  pregnancyId: string,
  picked: PickedPhoto,
): Promise<ImportOutcome> {
  const { database, services } = context;
  const { entryDateRange } = getWritablePregnancy(database.getData().pregnancyList, pregnancyId);
  const inspected = await inspectPhoto(services.fileStore, picked);

  const duplicate = findDuplicate(database.getData().entries, pregnancyId, inspected.contentHash);
  if (duplicate) {
    const isRestored = await restoreMissingFiles(services, inspected, duplicate.photo);
    return { status: isRestored ? 'imported' : 'duplicate', ...duplicate };
  }

  const captureDate = getLocalDate(inspected.takenAt);
  if (inspected.hasCaptureTime && !isDateInRange(captureDate, entryDateRange)) {
    const thumbnailUri = await createTemporaryThumbnail(services, inspected);
    return { status: 'outOfRange', date: captureDate, thumbnailUri };
  }

  // Today, the date of an undated photo, can be outside the pregnancy.
  const date = clampDate(captureDate, entryDateRange);
  const prepared = await encodePhoto(services, inspected, 'import');
  await database.write(async (writer, { pregnancyList }) => {
    getWritablePregnancy(pregnancyList, pregnancyId);
    const entry = getDayEntry(context, pregnancyId, date);
    await storePhotoFiles(services.fileStore, prepared);
    await writeEntryPhotos(writer, entry, [...entry.photos, prepared.photo]);
  });
  return { status: inspected.hasCaptureTime ? 'imported' : 'undated', photo: prepared.photo, date };
}
