import type { Unsubscribe } from '@/lib/core/domain/eventEmitter';

/** `inactive` is visible but not receiving input, as in the iOS app switcher or under a system prompt. */
export type AppLifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState: () => AppLifecycleState;
  subscribe: (onChange: (state: AppLifecycleState) => void) => Unsubscribe;
}
