import type * as LocalAuthentication from 'expo-local-authentication';

import type { Authenticator } from '@/lib/core/services/authenticator';

export function createDeviceAuthenticator(localAuthentication: typeof LocalAuthentication): Authenticator {
  return {
    async authenticateUser(promptMessage) {
      try {
        // The prompt's error codes cannot decide this: `not_enrolled` also means a passcode without biometrics.
        const securityLevel = await localAuthentication.getEnrolledLevelAsync();
        if (securityLevel === localAuthentication.SecurityLevel.NONE) return 'noPasscode';
        const { success } = await localAuthentication.authenticateAsync({
          promptMessage,
          requireConfirmation: false,
        });
        return success ? 'authenticated' : 'rejected';
      } catch {
        return 'rejected';
      }
    },
  };
}
