import type { Linking } from 'react-native';

import type { Entitlement } from '@/lib/core/domain/subscription/entitlement';
import { SECOND_MS } from '@/lib/core/domain/time/durations';
import type { Clock } from '@/lib/core/services/clock';
import { type Entitlements, StoreError, type StoreFailure } from '@/lib/core/services/entitlements';
import type { NativeOffer, StoreBillingErrorCode, StoreBillingModule } from '@/modules/store-billing/types';

import { getOfferId, selectOffers } from './storeOffers';

const QUERY_TIMEOUT_MS = 20 * SECOND_MS;

const FAILURE_BY_ERROR_CODE: Record<string, StoreFailure> = {
  ERR_STORE_UNREACHABLE: 'unreachable',
  ERR_STORE_REFUSED: 'refused',
  ERR_PURCHASE_CANCELLED: 'cancelled',
  ERR_PURCHASE_PENDING: 'pending',
} satisfies Record<StoreBillingErrorCode, StoreFailure>;

function throwStoreError(nativeError: { code?: string }): never {
  throw new StoreError(FAILURE_BY_ERROR_CODE[nativeError.code ?? ''] ?? 'unreachable', {
    cause: nativeError,
  });
}

/** For requests that show no system sheet. Those that wait for the user have no timeout. */
function awaitQuery<Value>(query: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new StoreError('unreachable')), QUERY_TIMEOUT_MS);
    query
      .catch(throwStoreError)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

interface DeviceEntitlementsOptions {
  storeBilling: StoreBillingModule;
  linking: Pick<typeof Linking, 'openURL'>;
  clock: Pick<Clock, 'getTime'>;
  /** The products on sale, in the order that the Paywall lists them. */
  productIds: string[];
}

export function createDeviceEntitlements({
  storeBilling,
  linking,
  clock,
  productIds,
}: DeviceEntitlementsOptions): Entitlements {
  let displayedOffers: NativeOffer[] = [];

  async function queryEntitlement(): Promise<Entitlement> {
    // Any product counts, so that a plan withdrawn from sale keeps working for its subscribers.
    const active = (await awaitQuery(storeBilling.getActiveProductIds())).length > 0;
    // Behind a captive portal an empty cache looks like "inactive". Loading a product shows that the store is reachable.
    if (!active && (await awaitQuery(storeBilling.getOffers(productIds))).length === 0) {
      throw new StoreError('unreachable');
    }
    return { active, checkedAt: clock.getTime() };
  }

  return {
    current: queryEntitlement,
    async getOffers() {
      const nativeOffers = await awaitQuery(storeBilling.getOffers(productIds));
      displayedOffers = productIds.flatMap((id) => nativeOffers.filter(({ productId }) => productId === id));
      return selectOffers(displayedOffers);
    },
    async purchase(offerId) {
      const offer = displayedOffers.find((candidate) => getOfferId(candidate) === offerId);
      if (!offer) throw new StoreError('refused');
      await storeBilling.purchase(offer.productId, offer.offerToken ?? null).catch(throwStoreError);
      const entitlement = await queryEntitlement();
      // The account owns the product, but the store has not yet collected its payment.
      if (!entitlement.active) throw new StoreError('pending');
      return entitlement;
    },
    async restore() {
      await storeBilling.syncPurchases().catch(throwStoreError);
      return queryEntitlement();
    },
    onChange(listener) {
      const subscription = storeBilling.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
    openSettings: () => linking.openURL(storeBilling.subscriptionsUrl),
  };
}
