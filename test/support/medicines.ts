import { createMedicineDraft, type DraftOptions } from '@/dev/fixtures/medicineDrafts';
import { selectMedicineDosesFrom } from '@/lib/core/db/doses';
import { createDoseId, getDoseState, isExpired, isUpcoming } from '@/lib/core/domain/doses/dose';
import { toWallTime } from '@/lib/core/domain/time/wallTime';
import { applyInAppAction } from '@/lib/core/usecases/doses/applyDoseAction';
import { changeMedicineStatus } from '@/lib/core/usecases/medicines/changeMedicineStatus';
import { previewMedicineSave, saveMedicine } from '@/lib/core/usecases/medicines/saveMedicine';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

import type { TestApp } from './testApp';

export function formatPhoneTime(app: TestApp, instant: number) {
  const { localDate, localTime } = toWallTime(instant, app.clock.getTimeZone());
  return `${localDate.slice(5)} ${localTime}`;
}

/**
 * Saves a medicine, by default Metformin daily at 08:00 and 20:00, and returns a driver for it.
 * A `doseKey` is `YYYY-MM-DD HH:mm`, or `HH:mm` for a dose dated today.
 */
export function addMedicine(app: TestApp, initialOptions: DraftOptions = {}) {
  const getToday = () => readScheduleTime(app.context).today;
  const creationDate = getToday();
  let options = initialOptions;
  const buildDraft = (changes = {}) => createMedicineDraft(creationDate, { ...options, ...changes });
  const { medicineId } = saveMedicine(app.context, null, buildDraft());

  const getDoseId = (doseKey: string) =>
    createDoseId(medicineId, { localDate: doseKey.slice(0, -6) || getToday(), localTime: doseKey.slice(-5) });

  /** Returns the doses with their derived state. */
  const listDoses = () =>
    selectMedicineDosesFrom(app.context.database, medicineId, '')
      .filter((dose) => !isExpired(dose, app.clock.getTime()))
      .map((dose) => ({ ...dose, state: getDoseState(dose, app.clock.getTime()) }));

  return {
    id: medicineId,
    getDoseId,
    listDoses,
    getDose: (doseKey: string) => listDoses().find(({ id }) => id === getDoseId(doseKey)),
    countMissedDoses: () => listDoses().filter(({ state }) => state === 'missed').length,
    /** Returns text such as `08:00 taken` for each dose of `date`. */
    describeDay: (date = getToday()) =>
      listDoses()
        .filter(({ localDate }) => localDate === date)
        .map(({ localTime, state }) => `${localTime} ${state}`),
    /** Returns the phone's `MM-DD HH:mm` for each of the next `count` unlogged doses. */
    listNextTimes: (count = 2) =>
      listDoses()
        .filter((dose) => isUpcoming(dose, app.clock.getTime()))
        .slice(0, count)
        .map(({ scheduledAt }) => formatPhoneTime(app, scheduledAt)),
    applyAction: (actionType, doseKey: string) =>
      applyInAppAction(app.context, actionType, [getDoseId(doseKey)]),
    previewEdit: (changes: DraftOptions) => previewMedicineSave(app.context, medicineId, buildDraft(changes)),
    saveEdit(changes: DraftOptions, conflictResolution?) {
      const result = saveMedicine(app.context, medicineId, buildDraft(changes), conflictResolution);
      if (result.status === 'saved') options = { ...options, ...changes };
      return result;
    },
    setStatus: (status, conflictResolution?) =>
      changeMedicineStatus(app.context, medicineId, status, conflictResolution),
  };
}
