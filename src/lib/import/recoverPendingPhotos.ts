import type { PickedPhoto } from '@/services/photoPicker';
import type { Draft, PhotoSource } from '@/types/journal';

import type { AppContext } from '../appContext';
import { addPhotoToDraft } from '../journal/drafts';

export type PendingPhotoRecovery =
  | { destination: 'editor'; entryId: string; failedCount: number }
  | { destination: 'import'; pickedPhotos: PickedPhoto[] };

function clearPendingPhotoSources({ database }: AppContext): Promise<void> {
  return database.write(async (writer, { drafts }) => {
    for (const draft of drafts.filter(({ pendingPhotoSource }) => pendingPhotoSource)) {
      await writer.putRecord({ kind: 'draft', data: { ...draft, pendingPhotoSource: null } });
    }
  });
}

/** Resolves to the number of photos that could not be added. */
async function addPhotosToDraft(
  context: AppContext,
  initialDraft: Draft,
  pickedPhotos: PickedPhoto[],
  source: PhotoSource,
): Promise<number> {
  let draft = initialDraft;
  let failedCount = 0;
  for (const picked of pickedPhotos) {
    try {
      const photo = await addPhotoToDraft(context, draft, picked, source);
      draft = { ...draft, addedPhotos: [...draft.addedPhotos, photo] };
    } catch {
      failedCount += 1;
    }
  }
  return failedCount;
}

/**
 * Collects the result of a picker that was open when Android destroyed the activity. Call it at
 * launch. Resolves to `null` when there is no result.
 */
export async function recoverPendingPhotos(
  context: AppContext,
): Promise<PendingPhotoRecovery | null> {
  const { drafts, pregnancyList } = context.database.getData();
  const draft = drafts.find(
    ({ pendingPhotoSource, pregnancyId }) =>
      pendingPhotoSource && pregnancyId === pregnancyList.activePregnancyId,
  );
  // The next launch clears a flag that cannot be cleared now.
  await clearPendingPhotoSources(context).catch(() => {});

  const pickedPhotos = await context.services.photoPicker.getPendingPhotos();
  if (pickedPhotos.length === 0) return null;
  if (!draft?.pendingPhotoSource) return { destination: 'import', pickedPhotos };

  const failedCount = await addPhotosToDraft(
    context,
    draft,
    pickedPhotos,
    draft.pendingPhotoSource,
  );
  return { destination: 'editor', entryId: draft.entryId, failedCount };
}
