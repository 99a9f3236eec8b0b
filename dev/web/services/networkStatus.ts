import { createProfileStore } from '@/dev/web/profile';
import type { NetworkStatus } from '@/lib/core/services/networkStatus';

export const NETWORK_MODES = ['online', 'airplane mode'] as const;

export const useNetworkStore = createProfileStore<{ mode: (typeof NETWORK_MODES)[number] }>('network', {
  mode: 'online',
});

/** Ignores `navigator.onLine`, so that the sandbox purchase works on a computer without a network. */
export const browserNetworkStatus: NetworkStatus = {
  isConnected: async () => useNetworkStore.getState().mode === 'online',
  subscribe: (onChange) => useNetworkStore.subscribe(() => onChange()),
};
