import { type Dose, isOpen } from '@/lib/core/domain/doses/dose';
import type { DoseRecord } from '@/lib/core/domain/doses/doseRecord';
import { MINUTE_MS } from '@/lib/core/domain/time/durations';

const PIN_DURATION_MS = 15 * MINUTE_MS;
const ROW_PRIORITY = { started: 0, upcoming: 1, predatesMedicine: 2, missed: 3, logged: 4 };

/** Doses that keep the position of an open dose until `expiresAt`, so that Take moves no row. */
interface PinnedDoses {
  doseIds: Set<string>;
  expiresAt: number;
}

/** Returns the latest sequence of doses taken from a widget, each within `PIN_DURATION_MS` of the previous. */
export function findPinnedDoses(doses: Dose[], now: number): PinnedDoses {
  const widgetActions = doses
    .flatMap(({ id, source, actedAt }) =>
      source === 'widget' && actedAt !== null && actedAt <= now ? { id, actedAt } : [],
    )
    .sort((first, second) => first.actedAt - second.actedAt);
  const doseIds = new Set<string>();
  let expiresAt = 0;
  for (const { id, actedAt } of widgetActions) {
    if (actedAt >= expiresAt) doseIds.clear();
    doseIds.add(id);
    expiresAt = actedAt + PIN_DURATION_MS;
  }
  return { doseIds, expiresAt };
}

/** A snoozed dose has the priority of a due one, so that the end of a snooze moves no row. */
export function getRowPriority({ dose, state }: DoseRecord, pinnedDoses: PinnedDoses, now: number): number {
  const isPinned = now < pinnedDoses.expiresAt && pinnedDoses.doseIds.has(dose.id);
  if (!isOpen(state) && !isPinned) return state === 'missed' ? ROW_PRIORITY.missed : ROW_PRIORITY.logged;
  if (dose.predatesMedicine) return ROW_PRIORITY.predatesMedicine;
  return dose.scheduledAt > now ? ROW_PRIORITY.upcoming : ROW_PRIORITY.started;
}

/** Sorts by priority, then by distance from `now`: as on Today, the latest due time comes first. */
export function sortByUrgency<Item extends DoseRecord>(
  records: Item[],
  pinnedDoses: PinnedDoses,
  now: number,
): Item[] {
  return records
    .map((record) => ({
      record,
      priority: getRowPriority(record, pinnedDoses, now),
      distance: Math.abs(record.dose.scheduledAt - now),
    }))
    .sort((first, second) => first.priority - second.priority || first.distance - second.distance)
    .map(({ record }) => record);
}
