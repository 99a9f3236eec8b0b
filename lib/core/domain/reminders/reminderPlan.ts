/**
 * The JSON that native code stores and executes with no JavaScript running. All instants are epoch
 * milliseconds. docs/reminders.md describes how it is executed.
 */
import type { AlarmTone } from '@/lib/core/domain/medicines/medicine';
import { MINUTE_MS } from '@/lib/core/domain/time/durations';

/** An unanswered alarm falls silent after this long. */
export const MAX_RING_DURATION_MS = 2 * MINUTE_MS;

export interface ReminderPlan {
  /** Names no medicine, so it is stored where it can be read before the first unlock. */
  schedule: ReminderSchedule;
  /** Keyed by dose id and stored encrypted. Empty while "Hide medicine names" is on. */
  doseTexts: Record<string, DoseText>;
}

export interface ReminderSchedule {
  /** Open doses, overdue ones included, ordered by medicine name. A reminder lists them in this order. */
  doses: PlannedDose[];
  /** An unanswered dose rings again at `remindAt` plus each offset. Empty while repeats are off. */
  repeatOffsetsMs: number[];
  /** Repeats are registered with the system for this many of the nearest distinct `remindAt` values. */
  repeatedGroupCount: number;
  notices: PlannedNotice[];
  labels: ReminderLabels;
}

export interface PlannedDose {
  id: string;
  /** The time that the alarm screen shows. A snooze must end after it. */
  scheduledAt: number;
  /** The first ring: `scheduledAt`, or the end of the latest snooze. */
  remindAt: number;
  /** From this instant the dose neither rings nor is displayed. A snooze must end before it. */
  deadlineAt: number;
  /** The latest committed action. Rings and queued actions up to this instant are ignored. */
  actedAt: number | null;
  /** Null when the medicine's alarm is off. */
  alarmTone: AlarmTone | null;
  snoozeMinutes: number;
}

/** A message without doses or dose buttons. It is withdrawn when a later plan does not contain it. */
export interface PlannedNotice {
  id: 'lastNotice' | 'testAlarm';
  fireAt: number;
  /** Null for a standard notification. */
  alarmTone: AlarmTone | null;
  title: string;
  body: string;
}

export interface DoseText {
  /** "Metformin 500 mg" */
  name: string;
  /** "2 tablets · with breakfast", or an empty string. */
  detail: string;
}

/** `one` applies to a count of 1. Native code replaces `{count}` in either form. */
export interface CountLabel {
  one: string;
  other: string;
}

/** All text that native code shows, apart from `DoseText` and notices. */
interface ReminderLabels {
  /** "Time for your medicines" */
  title: CountLabel;
  /** "{count} medicines are due". Replaces the list when the `DoseText` of any member is unavailable. */
  genericBody: CountLabel;
  /** "Take", "Take all {count}" */
  take: CountLabel;
  /** "Skip", "Skip all" */
  skip: CountLabel;
  /** "Snooze", for notification and AlarmKit buttons. */
  snooze: string;
  /** "Snooze {count} minutes", for the alarm screen. */
  snoozeDuration: CountLabel;
  /** Stops ringing and opens the app. Offered for two or more doses. */
  chooseWhich: string;
  /** Stops ringing and queues nothing. */
  stop: string;
  /** The names of the Android notification channels. */
  reminderChannel: string;
  alarmChannel: string;
}
