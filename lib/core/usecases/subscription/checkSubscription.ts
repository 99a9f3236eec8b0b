import { selectEntitlementState } from '@/lib/core/db/entitlement';
import { applyFailedCheck, type Entitlement } from '@/lib/core/domain/subscription/entitlement';
import type { AppServices } from '@/lib/core/services/appServices';
import type { UseCaseContext } from '@/lib/core/usecases/context';

import { recordEntitlement, updateEntitlementState } from './entitlementState';

/** Returns null when the store gave no response, or could only have responded from its cache. */
async function requestEntitlement({ entitlements, networkStatus }: AppServices): Promise<Entitlement | null> {
  try {
    if (!(await networkStatus.isConnected())) return null;
    const entitlement = await entitlements.current();
    return (await networkStatus.isConnected()) ? entitlement : null;
  } catch {
    return null;
  }
}

export async function checkSubscription(context: UseCaseContext): Promise<void> {
  const { database, services } = context;
  const initialCheckedAt = selectEntitlementState(database).checkedAt;
  const entitlement = await requestEntitlement(services);
  if (entitlement?.active) return recordEntitlement(context, entitlement);

  // A purchase that completed during this request is newer than its result.
  if (selectEntitlementState(database).checkedAt !== initialCheckedAt) return;
  // In the background nobody would see a lapse begin, and the system can block the network.
  if (services.appLifecycle.getState() === 'background') return;

  if (entitlement) recordEntitlement(context, entitlement);
  else updateEntitlementState(context, (state) => applyFailedCheck(state, services.clock.getTime()));
}
