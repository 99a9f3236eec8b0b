import fc from 'fast-check';

import { SECOND_MS } from '@/lib/core/domain/time/durations';
import { runCleanupTasks } from '@/test/support/cleanup';

import {
  assertDoseCountsPreserved,
  assertDosesFollowSchedules,
  assertLoggedDosesUnchanged,
  assertRemindersMatchDoses,
  assertSameHistory,
  assertUpcomingDosesPreserved,
} from './invariants';
import { createSimulation, openApp, takeSnapshot } from './simulation';
import { scheduleArbitrary, stepArbitrary, STEPS, timeZoneArbitrary } from './steps';
import { assertSubscriptionRules } from './subscriptionModel';

/** Apart from the first, each is the day before a DST transition in one of the simulated time zones. */
const START_DATES = [
  '2026-06-10',
  '2026-03-07',
  '2026-03-28',
  '2026-04-04',
  '2026-09-05',
  '2026-10-03',
  '2026-10-24',
];

const startOptionsArbitrary = fc.record({
  timeZone: timeZoneArbitrary,
  now: fc
    .tuple(fc.constantFrom(...START_DATES), fc.constantFrom('00:10', '07:00', '12:30', '23:00'))
    .map((parts) => parts.join(' ')),
});

async function runStep(simulation, step) {
  simulation.app.clock.advanceTime(SECOND_MS);
  const result = await STEPS[step.name].run(simulation, step);
  await openApp(simulation, { publishesReminders: !simulation.isOpenedOften });
  return result ?? {};
}

async function verifySteps(steps, simulation, oftenOpenedSimulation) {
  let before = takeSnapshot(simulation);

  for (const step of steps) {
    const { correctedDoseId, confirmedDoses = [] } = await runStep(simulation, step);
    await runStep(oftenOpenedSimulation, step);

    const after = takeSnapshot(simulation);
    assertLoggedDosesUnchanged(before, after, correctedDoseId);
    if (step.name === 'moveTime') assertDoseCountsPreserved(before, after, confirmedDoses);
    if (step.name === 'pauseAndResume') assertUpcomingDosesPreserved(before, after);
    assertDosesFollowSchedules(after);
    assertRemindersMatchDoses(after);
    assertSubscriptionRules(simulation.subscriptionModel, after);
    before = after;
  }
  assertSameHistory(before, takeSnapshot(oftenOpenedSimulation));
}

async function runSequence(startOptions, firstSchedule, steps) {
  const simulations = [
    await createSimulation(startOptions, false),
    await createSimulation(startOptions, true),
  ];
  try {
    await verifySteps([{ name: 'addMedicine', schedule: firstSchedule }, ...steps], ...simulations);
  } finally {
    for (const { app } of simulations) app.connection.close();
  }
}

/** Drives the real use cases, database and reminder plan through a random sequence of steps. */
export const doseModelProperty = fc
  .asyncProperty(
    startOptionsArbitrary,
    scheduleArbitrary,
    fc.array(stepArbitrary, { maxLength: 24, size: 'max' }),
    runSequence,
  )
  .afterEach(runCleanupTasks);
