import { authenticateAsync, type LocalAuthenticationError } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { Authentication } from '../authentication';

// On iOS, `not_enrolled` only means that no face or fingerprint is enrolled.
const NO_PASSCODE_ERROR: LocalAuthenticationError =
  Platform.OS === 'android' ? 'not_enrolled' : 'passcode_not_set';
const CANCEL_ERRORS: LocalAuthenticationError[] = ['user_cancel', 'system_cancel', 'app_cancel'];
const MAX_BLUR_INTENSITY = 1;

function applyAppSwitcherProtection(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'android') {
    // FLAG_SECURE blanks the Recents snapshot, which is taken before JavaScript can draw a cover.
    return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  }
  return isEnabled
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : disableAppSwitcherProtectionAsync();
}

export const nativeAuthentication: Authentication = {
  async authenticate(promptMessage) {
    try {
      const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
      if (result.success) return 'authenticated';
      if (result.error === NO_PASSCODE_ERROR) return 'noPasscode';
      return CANCEL_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
    } catch {
      return 'failed';
    }
  },

  setAppSwitcherProtection(isEnabled) {
    // Rejects on Android once the activity is destroyed, when no window is left to protect.
    applyAppSwitcherProtection(isEnabled).catch(() => {});
  },
};
