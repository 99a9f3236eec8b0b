import { gt, max } from 'drizzle-orm';

import { type EntitlementState, INITIAL_ENTITLEMENT_STATE } from '@/lib/core/domain/subscription/entitlement';

import type { Database } from './database';
import { definePreparedQuery } from './preparedQuery';
import { doses } from './schema/doses';
import { entitlement } from './schema/entitlement';

const getEntitlementQuery = definePreparedQuery((database) => database.select().from(entitlement));

export function selectEntitlementState(database: Database): EntitlementState {
  const row = getEntitlementQuery(database).get();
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

/** Returns `now`, or the time of a dose action recorded after it. Only doses whose deadline has not passed are read. */
export function selectMaxActionTime(database: Database, now: number): number {
  const row = database
    .select({ actedAt: max(doses.actedAt) })
    .from(doses)
    .where(gt(doses.deadlineAt, now))
    .get();
  return Math.max(row?.actedAt ?? now, now);
}
