export interface Authentication {
  /** Shows the system prompt for biometrics or the device passcode. */
  authenticate(promptMessage: string): Promise<boolean>;
}
