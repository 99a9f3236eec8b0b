import { type Dose, isUpcoming, rescheduleDose } from '@/lib/core/domain/doses/dose';
import { type TimeZone, toInstant } from '@/lib/core/domain/time/wallTime';

import { createEmptyChangeSet, createExclusion, type DoseChangeSet } from './doseChangeSet';
import { getMinimumInterval } from './recurrence';
import type { Schedule } from './schedule';

export interface TimeZoneSwitchPlan extends DoseChangeSet {
  /** When the latest dose was taken or came due. */
  previousDoseAt: number | null;
  /** The next dose, when it keeps its instant because its new time has passed or comes too soon. */
  keptDose: Dose | null;
}

function findPreviousDoseInstant(doses: Dose[], now: number): number | null {
  const instants = doses.map((dose) => dose.takenAt ?? dose.scheduledAt).filter((instant) => instant <= now);
  return instants.length > 0 ? Math.max(...instants) : null;
}

/** Re-times the upcoming doses among one medicine's `doses`, which must be in chronological order. */
export function planTimeZoneSwitch(
  schedule: Schedule,
  doses: Dose[],
  timeZone: TimeZone,
  now: number,
): TimeZoneSwitchPlan {
  const minimumInterval = getMinimumInterval(schedule);
  const previousDoseAt = findPreviousDoseInstant(doses, now);
  const plan: TimeZoneSwitchPlan = { ...createEmptyChangeSet(), previousDoseAt, keptDose: null };

  for (const dose of doses.filter((candidate) => isUpcoming(candidate, now))) {
    const precedingInstant = plan.updatedDoses.at(-1)?.scheduledAt ?? previousDoseAt ?? -Infinity;
    let scheduledAt = toInstant(dose, timeZone);
    // A dose that moves later only gains distance, however late the preceding one was taken.
    const isTooEarly =
      scheduledAt < dose.scheduledAt &&
      (scheduledAt <= now || scheduledAt - precedingInstant < minimumInterval);

    if (isTooEarly && plan.updatedDoses.length > 0) {
      plan.deletedDoses.push(dose);
      plan.exclusions.push(createExclusion(dose));
      continue;
    }
    if (isTooEarly) {
      scheduledAt = dose.scheduledAt;
      plan.keptDose = dose;
    }
    plan.updatedDoses.push({ ...rescheduleDose(dose, scheduledAt), timeZone });
  }
  return plan;
}
