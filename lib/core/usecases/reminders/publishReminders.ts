import { selectOpenDoses } from '@/lib/core/db/doses';
import { selectActiveMedicines } from '@/lib/core/db/medicines';
import { selectSettings } from '@/lib/core/db/settings';
import { createDosesOn } from '@/lib/core/domain/doses/createDoses';
import {
  createRenewalCutoff,
  type ReminderCutoff,
  type ReminderOptions,
} from '@/lib/core/domain/reminders/buildReminderPlan';
import { findScheduledDate } from '@/lib/core/domain/schedules/recurrence';
import { addDays } from '@/lib/core/domain/time/localDate';
import type { TimeZone } from '@/lib/core/domain/time/wallTime';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import {
  applyLapseToReminders,
  type ReminderInput,
} from '@/lib/core/usecases/subscription/applyLapseToReminders';

/** A sparse schedule runs out of generated doses before it fills the plan, and must not end without a notice. */
function listGenerationCutoffs(
  { database, translateText }: UseCaseContext,
  timeZone: TimeZone,
): ReminderCutoff[] {
  const ungeneratedInstants = selectActiveMedicines(database).flatMap(
    ({ medicine, schedule, generation }) => {
      const date = findScheduledDate(schedule, addDays(generation.generatedThroughDate, 1));
      return date === null
        ? []
        : createDosesOn(medicine, schedule, date, timeZone).map((dose) => dose.scheduledAt);
    },
  );
  return ungeneratedInstants.length === 0
    ? []
    : [createRenewalCutoff(Math.min(...ungeneratedInstants), translateText)];
}

function readReminderOptions(context: UseCaseContext): ReminderOptions {
  const { repeatsEnabled, hideMedicineNames, scheduleTimeZone } = selectSettings(context.database);
  return {
    now: context.services.clock.getTime(),
    translateText: context.translateText,
    repeatsEnabled,
    hideMedicineNames,
    cutoffs: listGenerationCutoffs(context, scheduleTimeZone),
  };
}

export function readReminderInput(context: UseCaseContext): ReminderInput {
  const options = readReminderOptions(context);
  return applyLapseToReminders(context, { doses: selectOpenDoses(context.database, options.now), options });
}

export async function publishReminders(context: UseCaseContext): Promise<void> {
  const { doses, options } = readReminderInput(context);
  await context.services.reminders.schedule(doses, options);
}
