import type { Unsubscribe } from '@/lib/core/domain/eventEmitter';
import type { Entitlement } from '@/lib/core/domain/subscription/entitlement';
import type { Offer } from '@/lib/core/domain/subscription/offer';

/** `pending` is a purchase that awaits approval or payment; `onChange` reports its completion. */
export type StoreFailure = 'unreachable' | 'refused' | 'cancelled' | 'pending';

export class StoreError extends Error {
  readonly failure: StoreFailure;

  constructor(failure: StoreFailure, options?: ErrorOptions) {
    super(`The store request did not complete: ${failure}`, options);
    this.name = 'StoreError';
    this.failure = failure;
  }
}

/** The App Store or Google Play. A request that does not complete rejects with `StoreError`. */
export interface Entitlements {
  getOffers: () => Promise<Offer[]>;
  purchase: (offerId: string) => Promise<Entitlement>;
  /** Can ask the user to sign in, so it is called only on their request. */
  restore: () => Promise<Entitlement>;
  /** Without a connection the response comes from the store's cache, which can be stale or empty. */
  current: () => Promise<Entitlement>;
  /** `listener` runs when a purchase changes, also outside the app. */
  onChange: (listener: () => void) => Unsubscribe;
  /** Opens the store's page for changing or cancelling the subscription. */
  openSettings: () => Promise<void>;
}
