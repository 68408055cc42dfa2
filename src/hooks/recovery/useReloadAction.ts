import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useSnackbar } from '@/hooks/useSnackbar';

/** Loads the stored data again. On success the root layout leaves Recovery. */
export function useReloadAction(onFailure?: () => void) {
  const { database } = useAppContext();
  const showSnackbar = useSnackbar();

  return useAction(async () => {
    await database.load();
    if (database.store.getState().status === 'ready') return;
    showSnackbar('Your journal still didn’t open.', 'error');
    onFailure?.();
  });
}
