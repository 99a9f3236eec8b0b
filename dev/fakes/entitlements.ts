import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entitlement } from '@/lib/core/domain/subscription/entitlement';
import type { Offer } from '@/lib/core/domain/subscription/offer';
import type { Clock } from '@/lib/core/services/clock';
import { type Entitlements, StoreError } from '@/lib/core/services/entitlements';

export const FAKE_STORE_STATUSES = ['active', 'expired', 'offline', 'refused'] as const;
export const FAKE_PURCHASE_RESULTS = ['approved', 'pending', 'cancelled', 'refused'] as const;

export interface FakeStoreState {
  status: (typeof FAKE_STORE_STATUSES)[number];
  /** The result of a sandbox purchase. Setting `status` to `active` approves a pending one. */
  purchaseResult: (typeof FAKE_PURCHASE_RESULTS)[number];
  hasOffers: boolean;
  /** Neither store offers a trial to a former subscriber. */
  hasSubscribed: boolean;
}

export const UNSUBSCRIBED_STORE_STATE: FakeStoreState = {
  status: 'expired',
  purchaseResult: 'approved',
  hasOffers: true,
  hasSubscribed: false,
};

export const SANDBOX_OFFERS = [
  {
    id: 'sandbox.yearly',
    name: 'Yearly',
    price: '€24.99',
    period: { unit: 'year', count: 1 },
    introductoryPhases: [{ price: null, period: { unit: 'week', count: 2 }, periodCount: 1 }],
  },
  {
    id: 'sandbox.monthly',
    name: 'Monthly',
    price: '€2.99',
    period: { unit: 'month', count: 1 },
    introductoryPhases: [],
  },
] satisfies [Offer, Offer];

interface FakeEntitlements extends Entitlements {
  setState: (changes: Partial<FakeStoreState>) => void;
}

/** A store that charges nothing. A subscription never expires by itself, however far the clock moves. */
export function createFakeEntitlements(
  clock: Clock,
  stateStore: StoreApi<FakeStoreState> = createStore(() => ({
    ...UNSUBSCRIBED_STORE_STATE,
    status: 'active',
  })),
): FakeEntitlements {
  stateStore.subscribe((state, previousState) => {
    if (previousState.status === 'active' && !state.hasSubscribed)
      stateStore.setState({ hasSubscribed: true });
  });

  function connectToStore(): FakeStoreState {
    const state = stateStore.getState();
    if (state.status === 'offline') throw new StoreError('unreachable');
    if (state.status === 'refused') throw new StoreError('refused');
    return state;
  }

  async function getEntitlement(): Promise<Entitlement> {
    return { active: connectToStore().status === 'active', checkedAt: clock.getTime() };
  }

  return {
    current: getEntitlement,
    restore: getEntitlement,
    async getOffers() {
      const { hasOffers, hasSubscribed } = connectToStore();
      if (!hasOffers) return [];
      return hasSubscribed
        ? SANDBOX_OFFERS.map((offer) => ({ ...offer, introductoryPhases: [] }))
        : SANDBOX_OFFERS;
    },
    async purchase(offerId) {
      const { purchaseResult } = connectToStore();
      if (!SANDBOX_OFFERS.some(({ id }) => id === offerId)) throw new StoreError('refused');
      if (purchaseResult !== 'approved') throw new StoreError(purchaseResult);
      stateStore.setState({ status: 'active' });
      return getEntitlement();
    },
    onChange: (listener) =>
      stateStore.subscribe((state, previousState) => {
        if (state.status !== previousState.status) listener();
      }),
    openSettings: () => Promise.reject(new Error('The fake store has no subscriptions page')),
    setState: stateStore.setState,
  };
}
