import { executePlan } from '@/dev/fakes/reminders/planExecution';
import type { QueuedDoseAction } from '@/lib/core/domain/doses/doseAction';
import type { ReminderSchedule } from '@/lib/core/domain/reminders/reminderPlan';
import planExecutionCases from '@/test/fixtures/planExecutionCases.json';

// The Kotlin tests run the same cases. Their instants are on 2026-06-10 in Europe/Berlin: 1781071200000 is 08:00.
test.each(planExecutionCases)('executePlan: $name', ({ schedule, actions, state, now, expected }) => {
  expect(executePlan(schedule as ReminderSchedule, actions as QueuedDoseAction[], state, now)).toEqual(
    expected,
  );
});
