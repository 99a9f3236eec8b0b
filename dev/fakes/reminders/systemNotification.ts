import type { PlannedNotice, ReminderPlan } from '@/lib/core/domain/reminders/reminderPlan';

import type { Reminder } from './planExecution';
import { formatCountLabel, formatReminderBody } from './reminderText';

/** A reminder, or a notice (which has no `doseIds`), with the text that the system displays. */
export interface SystemNotification extends Reminder {
  id: string;
  title: string;
  body: string;
}

export function createNotifications(
  plan: ReminderPlan,
  reminders: Reminder[],
  notices: PlannedNotice[],
): SystemNotification[] {
  return [
    ...reminders.map((reminder) => ({
      ...reminder,
      id: String(reminder.fireAt),
      title: formatCountLabel(plan.schedule.labels.title, reminder.doseIds.length),
      body: formatReminderBody(plan, reminder.doseIds),
    })),
    ...notices.map((notice) => ({ ...notice, doseIds: [], scheduledAt: notice.fireAt, snoozeMinutes: null })),
  ].sort((first, second) => first.fireAt - second.fireAt);
}
