import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useConfirmation } from '../useFeedback';

export function useImportExitGuard(isImporting: boolean): void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(isImporting, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Stop importing?',
      message: 'The photos imported so far stay in your journal.',
      confirmLabel: 'Stop and leave',
      cancelLabel: 'Keep importing',
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
