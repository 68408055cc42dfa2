import { MAX_EDITOR_PHOTO_COUNT } from '@/constants/limits';
import type { PickedPhoto } from '@/services/photoPicker';
import type { Draft, Photo, PhotoSource } from '@/types/journal';

import type { AppContext } from '../appContext';
import { UserFacingError } from '../errors';
import { deleteCacheFiles } from '../files/fileOperations';
import { storePhotoFiles } from '../photos/photoFiles';
import { preparePhoto } from '../photos/preparePhoto';
import { getWritablePregnancy } from '../pregnancy/getWritablePregnancy';
import { combinePhotos, findEntry } from '../storage/storedData';
import { getDraftPhotos } from './draftRules';

/**
 * `draft` can be a snapshot from before `addPhotoToDraft` stored a photo. Only `removedPhotoIds`
 * removes a photo, so one that the snapshot lacks is kept.
 */
export function includeStoredPhotos(draft: Draft, storedDrafts: Draft[]): Draft {
  const storedDraft = storedDrafts.find(({ entryId }) => entryId === draft.entryId);
  return {
    ...draft,
    addedPhotos: combinePhotos(draft.addedPhotos, storedDraft?.addedPhotos ?? []),
  };
}

export function saveDraft({ database }: AppContext, draft: Draft): Promise<void> {
  return database.write(async (writer, data) => {
    getWritablePregnancy(data.pregnancyList, draft.pregnancyId);
    await writer.putRecord({ kind: 'draft', data: includeStoredPhotos(draft, data.drafts) });
  });
}

/**
 * Encodes the picked file, stores it and then the draft that refers to it, and deletes the picked
 * file. The stored draft takes precedence over `draft`, since typing continues during encoding.
 */
export async function addPhotoToDraft(
  { database, services }: AppContext,
  draft: Draft,
  picked: PickedPhoto,
  source: PhotoSource,
): Promise<Photo> {
  try {
    const entry = findEntry(database.getData(), draft.entryId);
    // The fallback picker of older Android versions ignores `selectionLimit`.
    if (getDraftPhotos(draft, entry).length >= MAX_EDITOR_PHOTO_COUNT) {
      throw new UserFacingError(`An entry holds up to ${MAX_EDITOR_PHOTO_COUNT} photos.`);
    }
    const prepared = await preparePhoto(services, picked, source);
    await database.write(async (writer, { pregnancyList, drafts }) => {
      getWritablePregnancy(pregnancyList, draft.pregnancyId);
      const latestDraft = drafts.find(({ entryId }) => entryId === draft.entryId) ?? draft;
      const addedPhotos = [...includeStoredPhotos(draft, drafts).addedPhotos, prepared.photo];
      await storePhotoFiles(services.fileStore, prepared);
      await writer.putRecord({ kind: 'draft', data: { ...latestDraft, addedPhotos } });
    });
    return prepared.photo;
  } finally {
    await deleteCacheFiles(services.fileStore, [picked.uri]);
  }
}

/** Deletes the draft and those of its photos that no other record refers to. */
export function discardDraft({ database }: AppContext, entryId: string): Promise<void> {
  return database.write(async (writer, { drafts }) => {
    const draft = drafts.find((candidate) => candidate.entryId === entryId);
    if (!draft) return;
    await writer.deleteRecords([{ kind: 'draft', data: draft }]);
    await writer.deleteUnreferencedPhotos(draft.addedPhotos);
  });
}
