import type { Entitlement } from '@/lib/core/domain/subscription/entitlement';
import type { Offer } from '@/lib/core/domain/subscription/offer';
import { StoreError, type StoreFailure } from '@/lib/core/services/entitlements';
import type { UseCaseContext } from '@/lib/core/usecases/context';

import { recordEntitlement } from './entitlementState';

type StoreResult<Value> = { value: Value } | { failure: StoreFailure };

export type OffersResult = StoreResult<Offer[]>;
export type PurchaseOutcome = 'active' | 'inactive' | StoreFailure;

async function sendStoreRequest<Value>(
  { services }: UseCaseContext,
  sendRequest: () => Promise<Value>,
): Promise<StoreResult<Value>> {
  try {
    return (await services.networkStatus.isConnected())
      ? { value: await sendRequest() }
      : { failure: 'unreachable' };
  } catch (error) {
    return { failure: error instanceof StoreError ? error.failure : 'unreachable' };
  }
}

/** Records only an "active" response, so a failed purchase or restore leaves the state unchanged. */
async function activateSubscription(
  context: UseCaseContext,
  sendRequest: () => Promise<Entitlement>,
): Promise<PurchaseOutcome> {
  const result = await sendStoreRequest(context, sendRequest);
  if ('failure' in result) return result.failure;
  if (!result.value.active) return 'inactive';
  recordEntitlement(context, result.value);
  return 'active';
}

export function loadOffers(context: UseCaseContext): Promise<OffersResult> {
  return sendStoreRequest(context, () => context.services.entitlements.getOffers());
}

export function purchaseSubscription(context: UseCaseContext, offerId: string): Promise<PurchaseOutcome> {
  return activateSubscription(context, () => context.services.entitlements.purchase(offerId));
}

export function restorePurchases(context: UseCaseContext): Promise<PurchaseOutcome> {
  return activateSubscription(context, () => context.services.entitlements.restore());
}
