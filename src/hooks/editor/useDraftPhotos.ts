import { useRef, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { MAX_EDITOR_PHOTO_COUNT } from '@/constants/limits';
import { PICKER_ERROR_MESSAGE } from '@/constants/messages';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { describeError } from '@/lib/errors';
import { getDraftPhotos } from '@/lib/journal/draftRules';
import { addPhotoToDraft } from '@/lib/journal/drafts';
import type { PickedPhoto } from '@/services/photoPicker';
import type { Draft, Entry } from '@/types/journal';

const CAMERA_ERROR_MESSAGE = 'The camera couldn’t be opened. Please try again.';

type EditorPhotoSource = 'camera' | 'library';

export function useDraftPhotos(
  form: UseFormReturn<Draft>,
  entry: Entry | undefined,
  flushDraft: () => Promise<void>,
) {
  const context = useAppContext();
  const { photoPicker } = context.services;
  const [addedPhotos, removedPhotoIds] = useWatch({
    control: form.control,
    name: ['addedPhotos', 'removedPhotoIds'],
  });
  const photos = getDraftPhotos({ addedPhotos, removedPhotoIds }, entry);
  const [errorMessages, setErrorMessages] = useState<string[]>([]);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const additionRef = useRef(Promise.resolve());

  const reportError = (message: string) => setErrorMessages((messages) => [...messages, message]);

  async function openPicker(source: EditorPhotoSource): Promise<PickedPhoto[]> {
    if (source === 'library') return photoPicker.pickPhotos(MAX_EDITOR_PHOTO_COUNT - photos.length);
    if (await photoPicker.requestCameraPermission()) return photoPicker.takePhoto();
    setIsCameraDenied(true);
    return [];
  }

  async function addPickedPhotos(pickedPhotos: PickedPhoto[], source: EditorPhotoSource) {
    for (const [index, picked] of pickedPhotos.entries()) {
      try {
        const photo = await addPhotoToDraft(context, form.getValues(), picked, source);
        form.setValue('addedPhotos', [...form.getValues('addedPhotos'), photo]);
      } catch (error) {
        const subject =
          pickedPhotos.length > 1 ? `Photo ${index + 1} of ${pickedPhotos.length}` : 'That photo';
        reportError(`${subject} wasn’t added. ${describeError(error, 'Please try again.')}`);
      }
    }
  }

  async function pickAndAddPhotos(source: EditorPhotoSource) {
    setErrorMessages([]);
    setIsCameraDenied(false);
    form.clearErrors('body');
    form.setValue('pendingPhotoSource', source);
    await flushDraft();
    try {
      await addPickedPhotos(await openPicker(source), source);
    } catch (error) {
      reportError(
        describeError(error, source === 'camera' ? CAMERA_ERROR_MESSAGE : PICKER_ERROR_MESSAGE),
      );
    }
    form.setValue('pendingPhotoSource', null);
    await flushDraft();
  }

  const addAction = useAction((source: EditorPhotoSource) => {
    additionRef.current = pickAndAddPhotos(source);
    return additionRef.current;
  });

  return {
    photos,
    errorMessages,
    isCameraDenied,
    isAdding: addAction.isRunning,
    addPhotos: addAction.run,
    waitForAddition: () => additionRef.current,
    removePhoto: (photoId: string) =>
      form.setValue('removedPhotoIds', [...form.getValues('removedPhotoIds'), photoId]),
  };
}

export type DraftPhotos = ReturnType<typeof useDraftPhotos>;
