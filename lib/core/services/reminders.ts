import type { MedicineDose } from '@/lib/core/domain/doses/medicineDose';
import type { ReminderOptions } from '@/lib/core/domain/reminders/buildReminderPlan';
import type { PlannedNotice } from '@/lib/core/domain/reminders/reminderPlan';
import type { ReminderRequirement, ReminderStatus } from '@/lib/core/domain/reminders/reminderStatus';

export interface Reminders {
  /**
   * Takes every open dose, replaces the pending reminders and withdraws the delivered ones of any other dose.
   * `denied` means that the plan is stored but notifications are not allowed.
   */
  schedule: (doses: MedicineDose[], options: ReminderOptions) => Promise<'scheduled' | 'denied'>;
  /** Withdraws the pending and delivered reminders of doses passed to the latest `schedule` call. */
  cancel: (doseIds: string[]) => Promise<void>;
  /** Adds the alarm to the plan of the latest `schedule` call, so that it takes the path of a real one. */
  scheduleTestAlarm: (testAlarm: Omit<PlannedNotice, 'id'>) => Promise<void>;
  /** Withdraws every reminder, and deletes the stored plan and the contents of `DoseActionQueue`. */
  clearAll: () => Promise<void>;
  /** Whether an alarm will be heard while the phone is silenced. */
  canRingAlarms: () => Promise<boolean>;
  getStatus: () => Promise<ReminderStatus>;
  /** Shows the system prompt of each `requestable` requirement in turn. */
  requestPermissions: () => Promise<void>;
  openSettings: (requirement: ReminderRequirement) => Promise<void>;
}
