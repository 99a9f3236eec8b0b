import type NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '@/lib/core/services/networkStatus';

export function createDeviceNetworkStatus(
  netInfo: Pick<typeof NetInfo, 'addEventListener' | 'configure' | 'refresh'>,
): NetworkStatus {
  // By default NetInfo polls a Google address from its first use.
  netInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // Null means unknown, in which case a request is worth trying.
    isConnected: async () => (await netInfo.refresh()).isConnected !== false,
    subscribe(onChange) {
      // NetInfo also reports the initial state, each refresh and changes in signal strength.
      let wasConnected: boolean | null | undefined;
      return netInfo.addEventListener(({ isConnected }) => {
        const hasChanged = wasConnected !== undefined && isConnected !== wasConnected;
        wasConnected = isConnected;
        if (hasChanged) onChange();
      });
    },
  };
}
