import type { AuthenticationResult } from '@/lib/core/services/authenticator';

export function createFakeAuthenticator() {
  const pendingPrompts: ((result: AuthenticationResult) => void)[] = [];
  return {
    pendingPrompts,
    authenticateUser: () => new Promise<AuthenticationResult>((resolve) => pendingPrompts.push(resolve)),
    /** Closes the oldest prompt with `result` and lets the app handle it. */
    async answerPrompt(result: AuthenticationResult) {
      const resolvePrompt = pendingPrompts.shift();
      if (!resolvePrompt) throw new Error('No authentication prompt is open');
      resolvePrompt(result);
      await new Promise((resolve) => setImmediate(resolve));
    },
  };
}
