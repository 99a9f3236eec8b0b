import isEqual from 'fast-deep-equal';

import { selectDosesByIds, updateDoseState } from '@/lib/core/db/doses';
import { selectRequiredMedicine } from '@/lib/core/db/medicines';
import { isLogged, isOpenAt, isUpcoming } from '@/lib/core/domain/doses/dose';
import type { DoseActionType } from '@/lib/core/domain/doses/doseAction';
import { type DoseAction, transitionDose } from '@/lib/core/domain/doses/transitionDose';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

import { replanDoses } from './replanDoses';

/** The only function that changes the state of a dose. Returns the ids of the doses that changed. */
export function applyDoseAction(context: UseCaseContext, action: DoseAction): string[] {
  const { database, runTransaction } = context;
  return runTransaction(() => {
    const time = readScheduleTime(context);
    const targets = selectDosesByIds(database, action.doseIds);
    // Doses that are snoozed together ring again together, after the shortest of their snooze lengths.
    const openTargets = targets.filter(({ dose }) => isOpenAt(dose, action.actedAt));
    const snoozeMinutes = Math.min(...openTargets.map(({ medicine }) => medicine.snoozeMinutes));

    const changedDoseIds: string[] = [];
    const staleMedicineIds = new Set<string>();
    for (const { dose, medicine } of targets) {
      const changedDose = transitionDose(dose, action, { ...time, snoozeMinutes });
      if (!changedDose || isEqual(changedDose, dose)) continue;
      updateDoseState(database, changedDose);
      changedDoseIds.push(dose.id);

      // While it was logged, the dose was exempt from pauses and edits.
      const isReopened = isLogged(dose.state) && isOpenAt(changedDose, time.now);
      if (isReopened && (medicine.status !== 'active' || isUpcoming(changedDose, time.now)))
        staleMedicineIds.add(medicine.id);
    }
    for (const medicineId of staleMedicineIds)
      replanDoses(database, selectRequiredMedicine(database, medicineId), time);
    return changedDoseIds;
  });
}

/** Applies a button press in the app. */
export function applyInAppAction(
  context: UseCaseContext,
  actionType: DoseActionType | 'undo',
  doseIds: string[],
): string[] {
  return applyDoseAction(context, {
    actionType,
    doseIds,
    actedAt: context.services.clock.getTime(),
    source: 'app',
  });
}
