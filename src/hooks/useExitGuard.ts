import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useAction } from './useAction';
import { useConfirmation } from './useFeedback';

/**
 * Asks before the header button, Android Back or swipe-back leaves a form that has changes.
 * Returns the function that turns the guard off, to call before navigating after a save.
 */
export function useExitGuard(hasChanges: boolean, onDiscard?: () => Promise<void>): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isDisabledRef = useRef(false);

  const discardAction = useAction(async (exitScreen: () => void) => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you’ve added here hasn’t been saved yet.',
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onDiscard?.();
    exitScreen();
  });

  usePreventRemove(hasChanges, ({ data }) => {
    const exitScreen = () => navigation.dispatch(data.action);
    if (isDisabledRef.current) exitScreen();
    else void discardAction.run(exitScreen);
  });

  return () => {
    isDisabledRef.current = true;
  };
}
