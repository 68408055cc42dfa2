import { authenticateAsync } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import { nativeAuthentication } from '@/services/native/authentication';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
}));

// The error codes of LocalAuthenticationModule.swift and LocalAuthenticationModule.kt.
const RESULTS_BY_ERROR = Platform.select({
  ios: {
    passcode_not_set: 'noPasscode',
    user_cancel: 'cancelled',
    system_cancel: 'cancelled',
    app_cancel: 'cancelled',
    not_enrolled: 'failed',
    not_available: 'failed',
    lockout: 'failed',
    authentication_failed: 'failed',
  },
  android: {
    not_enrolled: 'noPasscode',
    user_cancel: 'cancelled',
    app_cancel: 'cancelled',
    not_available: 'failed',
    lockout: 'failed',
    timeout: 'failed',
    unknown: 'failed',
  },
});

beforeEach(() => jest.clearAllMocks());

describe('authenticate', () => {
  it('keeps the passcode fallback', async () => {
    authenticateAsync.mockResolvedValue({ success: true });
    await nativeAuthentication.authenticate('Unlock Plumlet');

    expect(authenticateAsync).toHaveBeenCalledWith({
      promptMessage: 'Unlock Plumlet',
      disableDeviceFallback: false,
    });
  });

  it('maps success to authenticated', async () => {
    authenticateAsync.mockResolvedValue({ success: true });

    expect(await nativeAuthentication.authenticate('Unlock')).toBe('authenticated');
  });

  it.each(Object.entries(RESULTS_BY_ERROR))('maps %s to %s', async (error, expectedResult) => {
    authenticateAsync.mockResolvedValue({ success: false, error });

    expect(await nativeAuthentication.authenticate('Unlock')).toBe(expectedResult);
  });

  it('maps a rejection to failed', async () => {
    authenticateAsync.mockRejectedValue(new Error('The current activity is no longer available'));

    expect(await nativeAuthentication.authenticate('Unlock')).toBe('failed');
  });
});

describe('setAppSwitcherProtection', () => {
  it.each([
    [true, { ios: enableAppSwitcherProtectionAsync, android: preventScreenCaptureAsync }],
    [false, { ios: disableAppSwitcherProtectionAsync, android: allowScreenCaptureAsync }],
  ])('calls the function of the platform for isEnabled %s', (isEnabled, expectedFunctions) => {
    nativeAuthentication.setAppSwitcherProtection(isEnabled);

    expect(Platform.select(expectedFunctions)).toHaveBeenCalledTimes(1);
  });
});
