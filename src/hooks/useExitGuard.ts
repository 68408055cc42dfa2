import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import type { ConfirmationOptions } from '@/stores/confirmationStore';

import { useAction } from './useAction';
import { useConfirmation } from './useConfirmation';

const DISCARD_CONFIRMATION: ConfirmationOptions = {
  title: 'Discard your changes?',
  message: 'What you’ve added here hasn’t been saved yet.',
  confirmLabel: 'Discard changes',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

interface ExitGuardOptions {
  confirmation?: ConfirmationOptions;
  /** Runs after the user confirms and before the screen closes. */
  onConfirm?(): Promise<void>;
}

/**
 * Asks before the header button, Android Back or swipe-back leaves the screen while `isActive`.
 * Returns the function that turns the guard off, to call before navigating after a save.
 */
export function useExitGuard(
  isActive: boolean,
  { confirmation = DISCARD_CONFIRMATION, onConfirm }: ExitGuardOptions = {},
): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isDisabledRef = useRef(false);

  const confirmAction = useAction(async (exitScreen: () => void) => {
    const isConfirmed = await requestConfirmation(confirmation);
    if (!isConfirmed) return;
    await onConfirm?.();
    exitScreen();
  });

  usePreventRemove(isActive, ({ data }) => {
    const exitScreen = () => navigation.dispatch(data.action);
    if (isDisabledRef.current) exitScreen();
    else void confirmAction.run(exitScreen);
  });

  return () => {
    isDisabledRef.current = true;
  };
}
