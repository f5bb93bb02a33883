export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'noPasscode';

export interface Authenticator {
  /** Shows the phone's own biometric or passcode prompt. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /** Has the system hide the app's content in the app switcher. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
