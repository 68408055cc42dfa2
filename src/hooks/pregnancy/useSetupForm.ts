import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { useEntries } from '@/hooks/journal/useEntries';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useExitGuard } from '@/hooks/useExitGuard';
import { useToday } from '@/hooks/useToday';
import { countEntriesChangingWeek, formatEntryCount } from '@/lib/journal/journalCounts';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';
import { createPregnancy, updatePregnancyDetails } from '@/lib/pregnancy/savePregnancy';
import {
  createSetupSchema,
  getInitialSetupValues,
  type PregnancyDetails,
} from '@/lib/pregnancy/setupForm';

import { useArchiveConfirmation } from './usePregnancyActions';

/** Edits `editedView`'s pregnancy, or creates one when it is `null`. */
export function useSetupForm(editedView: PregnancyView | null) {
  const context = useAppContext();
  const entries = useEntries(editedView?.id);
  const requestConfirmation = useConfirmation();
  const confirmArchive = useArchiveConfirmation();
  const form = useForm({
    defaultValues: getInitialSetupValues(editedView),
    resolver: standardSchemaResolver(createSetupSchema(useToday(), editedView?.pregnancy)),
  });
  const disableExitGuard = useExitGuard(form.formState.isDirty);

  async function confirmChanges({ lmpDate }: PregnancyDetails): Promise<boolean> {
    if (!editedView) return confirmArchive('Archive and start');
    const movedCount = countEntriesChangingWeek(editedView, entries, lmpDate);
    if (movedCount === 0) return true;
    return requestConfirmation({
      title: 'Change the dates?',
      message: `${formatEntryCount(movedCount)} will move to a different week. Every entry keeps its own date and stays in your journal.`,
      confirmLabel: 'Change dates',
    });
  }

  const saveAction = useAction(
    form.handleSubmit(async (details) => {
      if (!(await confirmChanges(details))) return;
      if (editedView) await updatePregnancyDetails(context, editedView, details);
      else await createPregnancy(context, details);
      disableExitGuard();
      router.dismissTo('/');
    }),
  );

  return { form, saveAction };
}
