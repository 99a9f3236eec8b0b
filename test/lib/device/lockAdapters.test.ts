import { createDeviceAppSwitcherProtection } from '@/lib/device/appSwitcherProtection';
import { createDeviceAuthenticator } from '@/lib/device/authenticator';

test.each([
  ['authenticated', 3, async () => ({ success: true })],
  ['rejected', 3, async () => ({ success: false, error: 'user_cancel' })],
  ['rejected', 1, async () => ({ success: false, error: 'not_enrolled' })],
  ['rejected', 1, () => Promise.reject(new Error('MissingActivity'))],
  ['noPasscode', 0, async () => ({ success: false, error: 'passcode_not_set' })],
])(
  'the authenticator reports %s at security level %i',
  async (expected, securityLevel, authenticateAsync) => {
    const { authenticateUser } = createDeviceAuthenticator({
      SecurityLevel: { NONE: 0 },
      getEnrolledLevelAsync: async () => securityLevel,
      authenticateAsync,
    });
    expect(await authenticateUser('Confirm')).toBe(expected);
  },
);

test.each([
  ['ios', ['enableAppSwitcherProtectionAsync', 'disableAppSwitcherProtectionAsync']],
  ['android', ['preventScreenCaptureAsync', 'allowScreenCaptureAsync']],
])('on %s, app switcher protection calls %j', async (OS, expectedCalls) => {
  const calls: string[] = [];
  const screenCapture = new Proxy({}, { get: (_, methodName) => async () => calls.push(methodName) });
  const { setEnabled } = createDeviceAppSwitcherProtection(screenCapture, { OS });
  await setEnabled(true);
  await setEnabled(false);
  expect(calls).toEqual(expectedCalls);
});
