import { selectSettings, updateSettings } from '@/lib/core/db/settings';
import { createEventEmitter, type Unsubscribe } from '@/lib/core/domain/eventEmitter';
import { SECOND_MS } from '@/lib/core/domain/time/durations';
import type { AuthenticationResult } from '@/lib/core/services/authenticator';
import type { UseCaseContext } from '@/lib/core/usecases/context';

const LOCK_TIMEOUT_MS = 30 * SECOND_MS;

/** `covered` hides the content while the app is not active, and ends without authentication. */
type AppLockState = 'unlocked' | 'covered' | 'locked';

export interface AppLock {
  getState: () => AppLockState;
  subscribe: (onChange: () => void) => Unsubscribe;
  /** Follows the app's lifecycle, and shows the system prompt once each time the app opens locked. */
  observeLifecycle: () => Unsubscribe;
  /** Shows the system prompt, and unlocks unless it is rejected. */
  authenticateUser: () => Promise<AuthenticationResult>;
}

export function createAppLock({ database, services, translateText }: UseCaseContext): AppLock {
  const { appLifecycle, authenticator, clock } = services;
  const { subscribe, emit } = createEventEmitter();
  const isEnabled = (): boolean => selectSettings(database).lockEnabled;
  const isActive = (): boolean => appLifecycle.getState() === 'active';

  let state: AppLockState = isEnabled() ? 'locked' : 'unlocked';
  let coveredAt = 0;
  let shouldPromptWhenActive = true;
  let isPromptOpen = false;

  function setState(newState: AppLockState): void {
    if (newState === 'covered') coveredAt = clock.getTime();
    state = newState;
    emit();
  }

  async function authenticateUser(): Promise<AuthenticationResult> {
    if (isPromptOpen) return 'rejected';
    isPromptOpen = true;
    const result = await authenticator.authenticateUser(translateText('lock.prompt'));
    isPromptOpen = false;
    // Removing the phone's passcode requires that passcode, so `noPasscode` does not bypass the lock.
    if (result !== 'rejected') setState(isActive() || !isEnabled() ? 'unlocked' : 'covered');
    return result;
  }

  function handleActivation(): void {
    if (state === 'covered') {
      // A negative duration means that the clock was set back.
      const durationMs = clock.getTime() - coveredAt;
      setState(isEnabled() && (durationMs >= LOCK_TIMEOUT_MS || durationMs < 0) ? 'locked' : 'unlocked');
    }
    const shouldPrompt = state === 'locked' && shouldPromptWhenActive;
    shouldPromptWhenActive = false;
    if (shouldPrompt) void authenticateUser();
  }

  function handleDeactivation(): void {
    // The system prompt deactivates the app too. Prompting again after it would leave no way to cancel.
    if (!isPromptOpen) shouldPromptWhenActive = true;
    if (state === 'unlocked' && isEnabled()) setState('covered');
  }

  return {
    getState: () => state,
    subscribe,
    authenticateUser,
    observeLifecycle() {
      const unsubscribe = appLifecycle.subscribe(() =>
        isActive() ? handleActivation() : handleDeactivation(),
      );
      if (isActive()) handleActivation();
      return unsubscribe;
    },
  };
}

/** Both directions authenticate: turning the lock on proves that the user can open it again. */
export async function setLockEnabled(
  { database, runTransaction }: UseCaseContext,
  appLock: AppLock,
  lockEnabled: boolean,
): Promise<'saved' | 'rejected' | 'noPasscode'> {
  const result = await appLock.authenticateUser();
  if (result === 'rejected' || (result === 'noPasscode' && lockEnabled)) return result;
  runTransaction(() =>
    updateSettings(database, lockEnabled ? { lockEnabled, hideMedicineNames: true } : { lockEnabled }),
  );
  return 'saved';
}
