/** `noPasscode`: the phone has no screen lock, so nobody can be authenticated. */
export type AuthenticationResult = 'authenticated' | 'rejected' | 'noPasscode';

export interface Authenticator {
  /** Shows the system's biometric prompt, which falls back to the phone's passcode. Never rejects. */
  authenticateUser: (promptMessage: string) => Promise<AuthenticationResult>;
}
