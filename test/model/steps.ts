import fc from 'fast-check';

import { selectMedicineDosesFrom } from '@/lib/core/db/doses';
import { selectMedicine } from '@/lib/core/db/medicines';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/core/domain/time/durations';
import { addDays, WEEKDAYS } from '@/lib/core/domain/time/localDate';
import { applyInAppAction } from '@/lib/core/usecases/doses/applyDoseAction';
import { correctDose } from '@/lib/core/usecases/doses/correctDose';
import { reconcileDoses } from '@/lib/core/usecases/doses/reconcileDoses';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';
import { keepScheduleTimeZone, switchToPhoneTimeZone } from '@/lib/core/usecases/travel/switchTimeZone';
import { addMedicine } from '@/test/support/medicines';

import { openApp } from './simulation';
import { SUBSCRIPTION_STEPS } from './subscriptionModel';

const MAX_SIMULATED_MEDICINE_COUNT = 3;
/** Includes midnight and the hours in which the time zones below change their offset. */
const TIMES = [
  '00:00',
  '00:30',
  '01:45',
  '02:15',
  '02:30',
  '08:00',
  '09:00',
  '12:00',
  '17:50',
  '20:00',
  '23:30',
];

export const timeZoneArbitrary = fc.constantFrom(
  'Europe/Berlin',
  'Australia/Lord_Howe',
  'America/Santiago',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

export const scheduleArbitrary = fc.record({
  times: fc.oneof(
    { weight: 12, arbitrary: fc.subarray(TIMES, { minLength: 1, maxLength: 4 }) },
    { weight: 1, arbitrary: fc.constant([]) },
  ),
  recurrence: fc.oneof(
    { weight: 4, arbitrary: fc.constant({}) },
    { weight: 1, arbitrary: fc.record({ weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }) }) },
    { weight: 1, arbitrary: fc.record({ intervalDays: fc.constantFrom(2, 3, 28) }) },
  ),
  startDayOffset: fc.constantFrom(0, 0, -5, 1),
  durationDays: fc.constantFrom(null, null, null, 5, 30),
  strength: fc.constantFrom('500 mg', '850 mg'),
});

const indexArbitrary = fc.nat(11);
const resolutionArbitrary = fc.constantFrom('keepDose', 'excludeDose');
const durationArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.integer({ min: 1, max: 90 }).map((count) => count * MINUTE_MS) },
  { weight: 4, arbitrary: fc.integer({ min: 1, max: 30 }).map((count) => count * HOUR_MS) },
  { weight: 1, arbitrary: fc.integer({ min: 2, max: 45 }).map((count) => count * DAY_MS) },
);

const pickItem = (items, index) => items[index % items.length];

function toDraftOptions({ app }, { times, recurrence, startDayOffset, durationDays, strength }) {
  const startDate = addDays(readScheduleTime(app.context).today, startDayOffset);
  const endDate = durationDays === null ? null : addDays(startDate, durationDays);
  return {
    times,
    weekdays: null,
    intervalDays: null,
    ...(times.length > 0 && recurrence),
    startDate,
    endDate,
    strength,
  };
}

/** Picks among the doses that Today could list. */
function pickNearbyDose({ app, medicines }, { medicineIndex, doseIndex }) {
  const { now, today } = readScheduleTime(app.context);
  const doses = selectMedicineDosesFrom(
    app.context.database,
    pickItem(medicines, medicineIndex).id,
    addDays(today, -1),
  );
  return pickItem(
    doses.filter(({ localDate, scheduledAt }) => localDate === today || scheduledAt < now + 10 * HOUR_MS),
    doseIndex,
  );
}

/** `run` can return what the user did on purpose: a `correctedDoseId`, or the `confirmedDoses` of a question. */
export const STEPS = {
  addMedicine: {
    weight: 1,
    parameters: { schedule: scheduleArbitrary },
    run(simulation, { schedule }) {
      const { app, medicines } = simulation;
      if (medicines.length === MAX_SIMULATED_MEDICINE_COUNT) return;
      medicines.push(
        addMedicine(app, { ...toDraftOptions(simulation, schedule), name: `Medicine ${medicines.length}` }),
      );
    },
  },
  replaceSchedule: {
    weight: 2,
    parameters: {
      medicineIndex: indexArbitrary,
      schedule: scheduleArbitrary,
      resolution: resolutionArbitrary,
    },
    run(simulation, { medicineIndex, schedule, resolution }) {
      pickItem(simulation.medicines, medicineIndex).saveEdit(
        toDraftOptions(simulation, schedule),
        resolution,
      );
    },
  },
  moveTime: {
    weight: 4,
    parameters: { medicineIndex: indexArbitrary, timeIndex: indexArbitrary, newTimeIndex: indexArbitrary },
    run({ app, medicines }, { medicineIndex, timeIndex, newTimeIndex }) {
      const medicine = pickItem(medicines, medicineIndex);
      const times = selectMedicine(app.context.database, medicine.id).schedule.times.map(({ time }) => time);
      const newTime = pickItem(
        TIMES.filter((time) => !times.includes(time)),
        newTimeIndex,
      );
      const changes = {
        times: times.map((time) => (time === pickItem(times, timeIndex) ? newTime : time)).sort(),
      };
      const { conflicts } = medicine.saveEdit(changes);
      if (conflicts) medicine.saveEdit(changes, 'keepDose');
      return { confirmedDoses: conflicts?.map(({ newDose }) => newDose) };
    },
  },
  pauseAndResume: {
    weight: 2,
    parameters: {},
    run({ app, medicines }) {
      for (const medicine of medicines) {
        if (selectMedicine(app.context.database, medicine.id).medicine.status !== 'active') continue;
        medicine.setStatus('paused');
        medicine.setStatus('active', 'keepDose');
      }
    },
  },
  setStatus: {
    weight: 2,
    parameters: {
      medicineIndex: indexArbitrary,
      statuses: fc.constantFrom(['paused'], ['archived'], ['active'], ['active'], ['paused', 'active']),
      resolution: resolutionArbitrary,
    },
    run({ medicines }, { medicineIndex, statuses, resolution }) {
      for (const status of statuses) pickItem(medicines, medicineIndex).setStatus(status, resolution);
    },
  },
  actInApp: {
    weight: 5,
    parameters: {
      medicineIndex: indexArbitrary,
      doseIndex: indexArbitrary,
      actionType: fc.constantFrom('take', 'take', 'skip', 'snooze', 'undo'),
    },
    run(simulation, step) {
      const dose = pickNearbyDose(simulation, step);
      if (dose) applyInAppAction(simulation.app.context, step.actionType, [dose.id]);
      return { correctedDoseId: step.actionType === 'undo' ? dose?.id : undefined };
    },
  },
  correctDose: {
    weight: 1,
    parameters: {
      medicineIndex: indexArbitrary,
      doseIndex: indexArbitrary,
      state: fc.constantFrom('taken', 'skipped', 'pending'),
    },
    run(simulation, step) {
      const { context, clock } = simulation.app;
      const dose = pickNearbyDose(simulation, step);
      if (dose)
        correctDose(context, dose.id, {
          state: step.state,
          takenAt: step.state === 'taken' ? clock.getTime() : null,
        });
      if (dose && step.state === 'pending' && dose.deadlineAt <= clock.getTime())
        simulation.subscriptionModel.doseIdsCorrectedToMissed.push(dose.id);
      return { correctedDoseId: dose?.id };
    },
  },
  replayActions: {
    weight: 1,
    parameters: {},
    run: ({ app, processedActions }) => reconcileDoses(app.context, processedActions),
  },
  waitWhileClosed: {
    weight: 6,
    parameters: {
      actionTypes: fc.array(fc.constantFrom('take', 'skip', 'snooze'), { maxLength: 3 }),
      duration: durationArbitrary,
    },
    async run(simulation, { actionTypes, duration }) {
      const { clock, reminders } = simulation.app.services;
      const endTime = clock.getTime() + duration;
      if (simulation.isOpenedOften && actionTypes.length > 0) await openApp(simulation);
      for (const actionType of actionTypes) {
        const [nextNotification] = reminders.getState().pendingNotifications;
        if (!nextNotification?.doseIds.length || nextNotification.fireAt > endTime) break;
        reminders.queueAction(actionType, reminders.fireNextReminder().doseIds, 'alarm');
        if (simulation.isOpenedOften) await openApp(simulation);
      }
      clock.setTime(Math.round((clock.getTime() + endTime) / 2));
      if (simulation.isOpenedOften) await openApp(simulation, { publishesReminders: false });
      clock.setTime(endTime);
    },
  },
  changeTimeZone: {
    weight: 2,
    parameters: { timeZone: timeZoneArbitrary, answer: fc.constantFrom('switch', 'switch', 'keep', 'none') },
    async run(simulation, { timeZone, answer }) {
      simulation.app.clock.setTimeZone(timeZone);
      await openApp(simulation, { publishesReminders: false });
      if (answer === 'switch') switchToPhoneTimeZone(simulation.app.context);
      if (answer === 'keep') keepScheduleTimeZone(simulation.app.context);
    },
  },
  setClock: {
    weight: 1,
    parameters: { direction: fc.constantFrom(-1, 1), duration: durationArbitrary },
    run: ({ app }, { direction, duration }) => app.clock.advanceTime(direction * duration),
  },
  ...SUBSCRIPTION_STEPS,
};

export const stepArbitrary = fc.oneof(
  ...Object.entries(STEPS).map(([name, { weight, parameters }]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), ...parameters }),
  })),
);
