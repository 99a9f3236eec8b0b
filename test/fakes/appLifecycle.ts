import { createEventEmitter } from '@/lib/core/domain/eventEmitter';
import type { AppLifecycleState } from '@/lib/core/services/appLifecycle';

export function createFakeAppLifecycle() {
  const { subscribe, emit } = createEventEmitter<[AppLifecycleState]>();
  let state: AppLifecycleState = 'active';
  return {
    getState: () => state,
    subscribe,
    setState(newState: AppLifecycleState) {
      state = newState;
      emit(state);
    },
  };
}
