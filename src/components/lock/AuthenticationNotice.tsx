import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/theme';
import { useAppLockState } from '@/hooks/lock/useAppLockState';
import type { AuthenticationResult } from '@/services/authentication';

const MESSAGES: Partial<Record<AuthenticationResult, string>> = {
  failed: 'That didn’t work. Please try again.',
  noPasscode: 'App lock needs a phone passcode. You can set one in your phone’s settings.',
};

/** Explains the last authentication if it did not work. */
export function AuthenticationNotice() {
  const message = useAppLockState(({ lastResult }) => lastResult && MESSAGES[lastResult]);
  if (!message) return null;
  return (
    <View style={styles.container}>
      <Notice tone="error" message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.sm },
});
