/** `noPasscode`: the device has no passcode, so it cannot identify its owner. */
export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'noPasscode';

export interface Authentication {
  /** Shows the system prompt for biometrics or the device passcode. Never rejects. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /** Makes the system hide the app's content in the app switcher. */
  setAppSwitcherProtection(isEnabled: boolean): void;
}
