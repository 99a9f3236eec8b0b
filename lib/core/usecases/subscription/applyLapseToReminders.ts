import type { MedicineDose } from '@/lib/core/domain/doses/medicineDose';
import type { ReminderOptions } from '@/lib/core/domain/reminders/buildReminderPlan';
import type { UseCaseContext } from '@/lib/core/usecases/context';

import { readSubscriptionStatus } from './entitlementState';
import { formatEndTime } from './readSubscriptionNotices';

export interface ReminderInput {
  doses: MedicineDose[];
  options: ReminderOptions;
}

/** During a lapse, ends the plan with a notice that gives the end date. Only "Stop reminders" ends it without one. */
export function applyLapseToReminders(context: UseCaseContext, input: ReminderInput): ReminderInput {
  const { doses, options } = input;
  const status = readSubscriptionStatus(context);
  if (status.kind !== 'lapsed' || doses.length === 0) return input;
  if (status.areRemindersStopped) return { doses: [], options: { ...options, cutoffs: [] } };

  const { translateText } = context;
  const endTime = formatEndTime(context, status.remindersEndAt);
  const lapseCutoff = {
    fireAt: status.remindersEndAt,
    title: translateText('subscription.lastNotice.title'),
    body: translateText('subscription.lastNotice.body', { endTime }),
  };
  return {
    doses,
    options: {
      ...options,
      cutoffs: [lapseCutoff, ...options.cutoffs],
      limitNoticeBody: translateText('subscription.lastNotice.limitBody', { endTime }),
    },
  };
}
