import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAppContext } from '@/hooks/useAppContext';
import { useErrorSnackbar, useSnackbar } from '@/hooks/useSnackbar';
import { recoverPendingPhotos } from '@/lib/import/recoverPendingPhotos';
import { formatCount } from '@/lib/text';

const ERROR_MESSAGE = 'The photos you chose couldn’t be opened. Please choose them again.';

/** Resumes a photo selection during which Android destroyed the activity. */
export function usePendingPhotos(): void {
  const context = useAppContext();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar(ERROR_MESSAGE);

  async function resumeSelection() {
    const recovery = await recoverPendingPhotos(context);
    if (recovery?.destination === 'import') {
      context.stores.pendingImport.setState({ pickedPhotos: recovery.pickedPhotos });
      router.navigate('/import');
    } else if (recovery?.destination === 'editor') {
      router.navigate({ pathname: '/editor', params: { entryId: recovery.entryId } });
      if (recovery.failedCount > 0) {
        showSnackbar(`${formatCount(recovery.failedCount, 'photo')} couldn’t be added.`, 'error');
      }
    }
  }

  const handleLaunch = useEffectEvent(() => {
    resumeSelection().catch(showError);
  });
  useEffect(() => handleLaunch(), []);
}
