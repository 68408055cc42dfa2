import throttle from 'lodash/throttle';
import { useEffect, useMemo, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useAppContext } from '@/hooks/useAppContext';
import { useAppStateListener } from '@/hooks/useAppStateListener';
import { describeError } from '@/lib/errors';
import { discardDraft, saveDraft } from '@/lib/journal/drafts';
import { listUnsavedDrafts } from '@/lib/journal/findDraft';
import type { Draft } from '@/types/journal';

// iOS rewrites the whole AsyncStorage manifest on each write, so not every keystroke is written.
const AUTOSAVE_INTERVAL_MS = 400;

/** Stores the form as a draft while it changes, so it survives the end of the process. */
export function useDraftAutosave({ getValues, subscribe }: UseFormReturn<Draft>) {
  const context = useAppContext();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const scheduleSave = useMemo(
    () =>
      throttle(async () => {
        try {
          await saveDraft(context, getValues());
          setErrorMessage(null);
        } catch (error) {
          setErrorMessage(
            describeError(
              error,
              'Your draft couldn’t be stored. Keep this page open until it’s saved.',
            ),
          );
        }
      }, AUTOSAVE_INTERVAL_MS),
    [context, getValues],
  );

  useEffect(() => {
    async function closeDraft() {
      await scheduleSave.flush();
      const { entryId, pregnancyId } = getValues();
      const unsavedDrafts = listUnsavedDrafts(context.database.getData(), pregnancyId);
      if (!unsavedDrafts.some((draft) => draft.entryId === entryId))
        await discardDraft(context, entryId);
    }

    const unsubscribe = subscribe({
      formState: { values: true },
      callback: () => void scheduleSave(),
    });
    return () => {
      unsubscribe();
      // A draft without changes that cannot be deleted is never shown.
      closeDraft().catch(() => {});
    };
  }, [context, getValues, subscribe, scheduleSave]);

  useAppStateListener(() => void scheduleSave.flush());

  return {
    errorMessage,
    /** Writes a pending change now. Call it before deleting the draft. */
    flushDraft: async () => scheduleSave.flush(),
  };
}
