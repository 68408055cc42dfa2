import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyView } from '@/components/ui/EmptyView';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';

import { AuthenticationNotice } from './AuthenticationNotice';

/** Without this, Android Back would close the screens beneath the lock. */
function useExitOnBack(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

export function LockScreen() {
  const unlockAction = useAction(useAppContext().appLock.requestUnlock);
  useExitOnBack();

  return (
    <Screen
      footer={
        <>
          <AuthenticationNotice />
          <ActionButton label="Unlock" icon="unlock" size="large" onPress={unlockAction.run} />
        </>
      }
    >
      <EmptyView
        illustration="padlock"
        title="Plumlet is locked"
        message="Use your face, fingerprint or passcode."
      />
    </Screen>
  );
}
