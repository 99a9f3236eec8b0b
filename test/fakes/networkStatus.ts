import { createEventEmitter } from '@/lib/core/domain/eventEmitter';

export function createFakeNetworkStatus() {
  const { subscribe, emit } = createEventEmitter();
  let isConnected = true;
  return {
    isConnected: async () => isConnected,
    subscribe,
    setConnected(newValue: boolean) {
      isConnected = newValue;
      emit();
    },
  };
}
