import { updateAsNeededDose } from '@/lib/core/db/asNeededDoses';
import { selectDosesByIds } from '@/lib/core/db/doses';
import type { DoseCorrection } from '@/lib/core/domain/doses/transitionDose';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { preserveLaterSummaries } from '@/lib/core/usecases/progress/monthSummaries';

import { applyDoseAction } from './applyDoseAction';

function assertPastInstant(takenAt: number, now: number): void {
  if (!(takenAt <= now))
    throw new RangeError(`takenAt must be at most the current time ${now}, received ${takenAt}`);
}

export function correctDose(context: UseCaseContext, doseId: string, correction: DoseCorrection): void {
  const actedAt = context.services.clock.getTime();
  if (correction.state === 'taken') assertPastInstant(correction.takenAt, actedAt);
  const doseIds = [doseId];
  const [target] = selectDosesByIds(context.database, doseIds);
  if (!target) return;
  preserveLaterSummaries(context, target.dose, () =>
    applyDoseAction(context, { actionType: 'correct', correction, doseIds, actedAt, source: 'app' }),
  );
}

export function correctAsNeededDose(
  { database, runTransaction, services }: UseCaseContext,
  doseId: string,
  takenAt: number,
): void {
  assertPastInstant(takenAt, services.clock.getTime());
  runTransaction(() => updateAsNeededDose(database, doseId, takenAt));
}
