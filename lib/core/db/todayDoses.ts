import { and, between, eq, gt, gte, lt, not, or, type SQL, sql } from 'drizzle-orm';

import { type Dose, MAX_DATE_SHIFT_DAYS } from '@/lib/core/domain/doses/dose';
import { DAY_MS } from '@/lib/core/domain/time/durations';
import { addDays, type LocalDate } from '@/lib/core/domain/time/localDate';
import type { TodayWindow } from '@/lib/core/domain/today/todayWindow';

import type { Database } from './database';
import { isUnlogged, toDose } from './doses';
import { asNeededDoses } from './schema/asNeededDoses';
import { doses } from './schema/doses';
import { medicines } from './schema/medicines';

/** Bounds a query by the date index. After travel, a dose of the last 24 hours can be dated on either side. */
function isDatedNear(today: LocalDate): SQL {
  return between(doses.localDate, addDays(today, -MAX_DATE_SHIFT_DAYS), addDays(today, MAX_DATE_SHIFT_DAYS));
}

/** Returns the doses dated today, and those of other dates that are open or were logged today. */
export function selectTodayDoses(database: Database, { now, today, startAt, endAt }: TodayWindow): Dose[] {
  const isOpen = and(isUnlogged, gt(doses.deadlineAt, now), lt(doses.scheduledAt, endAt));
  const isLoggedToday = and(not(isUnlogged), gte(doses.actedAt, startAt), not(doses.isLoggedLater));
  const rows = database
    .select()
    .from(doses)
    .where(and(isDatedNear(today), or(eq(doses.localDate, today), isOpen, isLoggedToday)))
    .values();
  return rows.map(toDose);
}

/**
 * Returns, by medicine id, the latest dose taken in the last 24 hours. It reads both kinds of dose, because
 * an edit can turn a scheduled medicine into an as-needed one and back.
 */
export function selectLastTakenInstants(
  database: Database,
  { now, today }: TodayWindow,
): Map<string, number> {
  const asNeededRows = database
    .select({ medicineId: asNeededDoses.medicineId, takenAt: asNeededDoses.takenAt })
    .from(medicines)
    // A cross join fixes the join order, so that each medicine is one range of the index.
    .crossJoin(asNeededDoses)
    .where(
      and(eq(asNeededDoses.medicineId, medicines.id), between(asNeededDoses.takenAt, now - DAY_MS, now)),
    );
  const scheduledRows = database
    .select({ medicineId: doses.medicineId, takenAt: sql<number>`${doses.takenAt}` })
    .from(doses)
    .where(and(isDatedNear(today), between(doses.takenAt, now - DAY_MS, now)));
  const rows = asNeededRows.unionAll(scheduledRows).orderBy(asNeededDoses.takenAt).all();
  return new Map(rows.map(({ medicineId, takenAt }) => [medicineId, takenAt]));
}

export function selectNextPendingInstant(database: Database, now: number): number | undefined {
  return database
    .select({ scheduledAt: doses.scheduledAt })
    .from(doses)
    .where(
      and(
        gt(doses.deadlineAt, now),
        gt(doses.scheduledAt, now),
        eq(doses.state, 'pending'),
        not(doses.predatesMedicine),
      ),
    )
    .orderBy(doses.deadlineAt)
    .limit(1)
    .get()?.scheduledAt;
}
