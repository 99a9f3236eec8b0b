import { registerDevMenuItems } from 'expo-dev-client';
import { deleteItemAsync, getItem, setItem } from 'expo-secure-store';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import {
  createFakeEntitlements,
  FAKE_STORE_STATUSES,
  UNSUBSCRIBED_STORE_STATE,
} from '@/dev/fakes/entitlements';
import type { Clock } from '@/lib/core/services/clock';
import type { Entitlements } from '@/lib/core/services/entitlements';

/** The fake store on a phone. Its state survives a relaunch and is switched in the development menu. */
export function createSandboxEntitlements(clock: Clock): Entitlements {
  const stateStore = createStore(
    persist(() => UNSUBSCRIBED_STORE_STATE, {
      name: 'fakeStoreState',
      storage: createJSONStorage(() => ({ getItem, setItem, removeItem: deleteItemAsync })),
    }),
  );
  void registerDevMenuItems(
    FAKE_STORE_STATUSES.map((status) => ({
      name: `Store state: ${status}`,
      callback: () => stateStore.setState({ status }),
      shouldCollapse: true,
    })),
  );
  return createFakeEntitlements(clock, stateStore);
}
