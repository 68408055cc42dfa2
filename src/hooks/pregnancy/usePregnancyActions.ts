import { useEntries } from '@/hooks/journal/useEntries';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useSnackbar } from '@/hooks/useSnackbar';
import { formatJournalCounts } from '@/lib/journal/journalCounts';
import { deletePregnancy } from '@/lib/pregnancy/deletePregnancy';
import { getPregnancyTitle } from '@/lib/pregnancy/pregnancyTitles';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';
import { setActivePregnancy } from '@/lib/pregnancy/savePregnancy';

import { useActivePregnancyView } from './usePregnancyView';

/** Asks before the active pregnancy is archived. Resolves to `true` at once when there is none. */
export function useArchiveConfirmation(): (confirmLabel: string) => Promise<boolean> {
  const activeView = useActivePregnancyView();
  const requestConfirmation = useConfirmation();

  return async (confirmLabel) =>
    !activeView ||
    requestConfirmation({
      title: `Archive “${getPregnancyTitle(activeView)}”?`,
      message:
        'Every word and photo is kept, read-only. You can make it active again from Pregnancies.',
      confirmLabel,
    });
}

export function useArchiveAction() {
  const context = useAppContext();
  const confirmArchive = useArchiveConfirmation();
  const showSnackbar = useSnackbar();

  return useAction(async () => {
    if (!(await confirmArchive('Archive pregnancy'))) return;
    await setActivePregnancy(context, null);
    showSnackbar('Pregnancy archived');
  });
}

export function useActivateAction(view: PregnancyView) {
  const context = useAppContext();
  const confirmArchive = useArchiveConfirmation();

  return useAction(async () => {
    if (await confirmArchive('Archive and switch')) await setActivePregnancy(context, view.id);
  });
}

export function useDeletePregnancyAction(view: PregnancyView) {
  const context = useAppContext();
  const entries = useEntries(view.id);
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();

  return useAction(async () => {
    const isConfirmed =
      (await requestConfirmation({
        title: `Delete “${getPregnancyTitle(view)}”?`,
        message: `Its ${formatJournalCounts(entries, 'and')} will be removed from Plumlet.`,
        confirmLabel: 'Delete pregnancy',
        isDestructive: true,
      })) &&
      (await requestConfirmation({
        title: 'Are you sure?',
        message: 'This can’t be undone. Only a backup you made earlier could bring it back.',
        confirmLabel: 'Delete forever',
        cancelLabel: 'Keep it',
        isDestructive: true,
        isRepeated: true,
      }));
    if (!isConfirmed) return;
    await deletePregnancy(context, view.id);
    showSnackbar('Pregnancy deleted');
  });
}
