import type { Services } from '@/services';
import type { CalendarDate } from '@/types/common';
import type { Entry, Photo } from '@/types/journal';

import type { AppContext } from '../appContext';
import { isDateInRange } from '../dates/calendarDate';
import { UserFacingError } from '../errors';
import { replaceLocalDate } from '../photos/localTime';
import { copyPhotoFiles, createPhotoFileName } from '../photos/photoFiles';
import { getWritablePregnancy } from '../pregnancy/getWritablePregnancy';
import type { RecordWriter } from '../storage/recordWriter';
import { getDayEntry, writeEntryPhotos } from './dayEntry';

async function copyPhoto({ device, fileStore }: Services, photo: Photo, date: CalendarDate) {
  const id = device.createId();
  const takenAt = replaceLocalDate(photo.takenAt, date);
  const copy = { ...photo, id, takenAt, fileName: createPhotoFileName(id, takenAt) };
  await copyPhotoFiles(fileStore, photo, copy);
  return copy;
}

/** Deletes `entry` when the photo was its only content. */
function removePhotoFromEntry(writer: RecordWriter, entry: Entry, photoId: string) {
  const photos = entry.photos.filter(({ id }) => id !== photoId);
  if (photos.length > 0 || entry.title || entry.body)
    return writeEntryPhotos(writer, entry, photos);
  return writer.deleteRecords([{ kind: 'entry', data: entry }]);
}

/**
 * Moves a photo to the entry of `date` and resolves to the moved photo. The target is written first
 * and gets a copy with a new id. An interruption therefore leaves two independent photos, and
 * deleting either one keeps the files of the other.
 */
export function movePhotoToDate(
  context: AppContext,
  photoId: string,
  date: CalendarDate,
): Promise<Photo> {
  return context.database.write(async (writer, { entries, pregnancyList }) => {
    const sourceEntry = entries.find((entry) => entry.photos.some(({ id }) => id === photoId));
    const photo = sourceEntry?.photos.find(({ id }) => id === photoId);
    if (!sourceEntry || !photo)
      throw new UserFacingError('This photo is no longer in your journal.');

    const view = getWritablePregnancy(pregnancyList, sourceEntry.pregnancyId);
    if (!isDateInRange(date, view.entryDateRange)) {
      throw new UserFacingError('Choose a day during this pregnancy.');
    }
    if (date === sourceEntry.date) return photo;

    const targetEntry = getDayEntry(context, view.id, date);
    // The target already has the copy when an earlier attempt failed between the two writes.
    let movedPhoto = targetEntry.photos.find(
      ({ contentHash }) => contentHash === photo.contentHash,
    );
    if (!movedPhoto) {
      movedPhoto = await copyPhoto(context.services, photo, date);
      await writeEntryPhotos(writer, targetEntry, [...targetEntry.photos, movedPhoto]);
    }
    await removePhotoFromEntry(writer, sourceEntry, photoId);
    await writer.deleteUnreferencedPhotos([photo]);
    return movedPhoto;
  });
}
