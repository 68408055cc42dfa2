import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useExitGuard } from '@/hooks/useExitGuard';
import { useErrorSnackbar, useSnackbar } from '@/hooks/useSnackbar';
import { describeError } from '@/lib/errors';
import { deleteEntry } from '@/lib/journal/deleteEntry';
import { createDraftInputSchema, hasDraftChanges } from '@/lib/journal/draftRules';
import { discardDraft } from '@/lib/journal/drafts';
import { saveEntry } from '@/lib/journal/saveEntry';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';
import type { Draft, Entry } from '@/types/journal';

import { useDraftAutosave } from './useDraftAutosave';
import { useDraftPhotos } from './useDraftPhotos';

export function useEntryEditor(view: PregnancyView, entry: Entry | undefined, initialDraft: Draft) {
  const context = useAppContext();
  const showSnackbar = useSnackbar();
  const showDeleteError = useErrorSnackbar('The entry couldn’t be deleted. Please try again.');
  const requestConfirmation = useConfirmation();
  const [saveErrorMessage, setSaveErrorMessage] = useState<string | null>(null);

  const form = useForm<Draft>({
    defaultValues: initialDraft,
    resolver: standardSchemaResolver(createDraftInputSchema(view, entry)),
  });
  const hasChanges = useWatch({
    control: form.control,
    compute: (draft) => hasDraftChanges(draft, entry),
  });
  const autosave = useDraftAutosave(form);
  const draftPhotos = useDraftPhotos(form, entry, autosave.flushDraft);

  const disableExitGuard = useExitGuard(hasChanges || draftPhotos.isAdding, {
    async onConfirm() {
      await draftPhotos.waitForAddition();
      await autosave.flushDraft();
      await discardDraft(context, initialDraft.entryId);
    },
  });

  function returnToJournal(message: string) {
    disableExitGuard();
    showSnackbar(message);
    router.dismissTo('/journal');
  }

  const saveAction = useAction(
    form.handleSubmit(async (draft) => {
      setSaveErrorMessage(null);
      await autosave.flushDraft();
      context.stores.journalFilter.getState().revealEntry(await saveEntry(context, draft));
      returnToJournal('Entry saved');
    }),
    (error) =>
      setSaveErrorMessage(
        `Your entry wasn’t saved, but it’s still here. ${describeError(error, 'Please try again.')}`,
      ),
  );

  const deleteAction = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this entry?',
      message: 'Its words and photos will be removed from Plumlet. This can’t be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await autosave.flushDraft();
    await deleteEntry(context, initialDraft.entryId);
    returnToJournal('Entry deleted');
  }, showDeleteError);

  return {
    form,
    draftPhotos,
    saveAction,
    deleteAction,
    errorMessage: saveErrorMessage ?? autosave.errorMessage,
  };
}
