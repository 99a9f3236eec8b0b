import { type EntitlementState, INITIAL_ENTITLEMENT_STATE } from '@/lib/core/domain/subscription/entitlement';

import type { Database } from './database';
import { entitlement } from './schema/entitlement';

export function selectEntitlementState(database: Database): EntitlementState {
  const row = database.select().from(entitlement).get();
  if (!row) return INITIAL_ENTITLEMENT_STATE;
  const { id, ...state } = row;
  return state;
}

export function upsertEntitlementState(database: Database, state: EntitlementState): void {
  database
    .insert(entitlement)
    .values({ id: 1, ...state })
    .onConflictDoUpdate({ target: entitlement.id, set: state })
    .run();
}
