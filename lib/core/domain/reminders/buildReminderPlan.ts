import { type Dose, formatDoseDetail, getReminderDeadline, hasReminder } from '@/lib/core/domain/doses/dose';
import type { MedicineDose } from '@/lib/core/domain/doses/medicineDose';
import { groupBy } from '@/lib/core/domain/groupBy';
import { formatMedicineLabel } from '@/lib/core/domain/medicines/medicine';
import type { Settings } from '@/lib/core/domain/settings';
import type { TranslateText } from '@/lib/core/domain/text/translateText';
import { MINUTE_MS } from '@/lib/core/domain/time/durations';

import type { DoseText, PlannedDose, PlannedNotice, ReminderPlan } from './reminderPlan';

/** iOS keeps 64 notifications. The other four are for snoozes that native code adds and for the test alarm. */
const MAX_PENDING_REMINDER_COUNT = 60;
const REPEAT_OFFSETS_MS = [15 * MINUTE_MS, 30 * MINUTE_MS];
const REPEATED_GROUP_COUNT = 2;
/** What remains after the repeats and the last notice. */
const MAX_DOSE_TIME_COUNT = MAX_PENDING_REMINDER_COUNT - REPEATED_GROUP_COUNT * REPEAT_OFFSETS_MS.length - 1;

/** No dose is first reminded at or after `fireAt`, when this text is shown as the last notice. */
export type ReminderCutoff = Pick<PlannedNotice, 'fireAt' | 'title' | 'body'>;

export interface ReminderOptions extends Pick<Settings, 'repeatsEnabled' | 'hideMedicineNames'> {
  now: number;
  translateText: TranslateText;
  /** The earliest cutoff applies, unless the limit on pending reminders is reached before it. */
  cutoffs: ReminderCutoff[];
  /** Replaces the body of the notice that is shown when that limit is reached. */
  limitNoticeBody?: string;
}

/** The cutoff at a dose time that has no reminder until the app runs again. */
export function createRenewalCutoff(
  fireAt: number,
  translateText: TranslateText,
  body: string = translateText('reminders.lastNotice.body'),
): ReminderCutoff {
  return {
    fireAt,
    title: translateText('reminders.lastNotice.title'),
    body,
  };
}

function getRemindAt(dose: Dose): number {
  return dose.snoozeUntil ?? dose.scheduledAt;
}

function findCutoff(
  doses: MedicineDose[],
  { now, cutoffs, limitNoticeBody, translateText }: ReminderOptions,
): ReminderCutoff | undefined {
  const futureInstants = [...new Set(doses.map(({ dose }) => getRemindAt(dose)))].filter(
    (instant) => instant > now,
  );
  const uncoveredInstant = futureInstants.sort((first, second) => first - second)[MAX_DOSE_TIME_COUNT];
  const limitCutoffs =
    uncoveredInstant === undefined
      ? []
      : [createRenewalCutoff(uncoveredInstant, translateText, limitNoticeBody)];
  return [...cutoffs, ...limitCutoffs].sort((first, second) => first.fireAt - second.fireAt)[0];
}

/** Collates each distinct name once, because `localeCompare` is a native call on Hermes. */
function sortByName(doses: MedicineDose[]): MedicineDose[] {
  return [...groupBy(doses, ({ medicine }) => medicine.name)]
    .sort(([firstName], [secondName]) => firstName.localeCompare(secondName))
    .flatMap(([, dosesWithName]) => dosesWithName);
}

function toPlannedDose({ dose, medicine }: MedicineDose, now: number): PlannedDose {
  return {
    id: dose.id,
    scheduledAt: dose.scheduledAt,
    remindAt: getRemindAt(dose),
    deadlineAt: getReminderDeadline(dose),
    // An action recorded while the clock was set forward must not suppress the dose's rings.
    actedAt: dose.actedAt !== null && dose.actedAt <= now ? dose.actedAt : null,
    alarmTone: medicine.alarmEnabled ? medicine.alarmTone : null,
    snoozeMinutes: medicine.snoozeMinutes,
  };
}

function toDoseText({ dose, medicine }: MedicineDose): DoseText {
  return {
    name: formatMedicineLabel({ name: medicine.name, strength: dose.strength }),
    detail: formatDoseDetail(dose),
  };
}

export function buildReminderPlan(openDoses: MedicineDose[], options: ReminderOptions): ReminderPlan {
  const { now, repeatsEnabled, hideMedicineNames, translateText } = options;
  const remindedDoses = openDoses.filter(({ dose }) => hasReminder(dose));
  const cutoff = findCutoff(remindedDoses, options);
  const doses = sortByName(remindedDoses.filter(({ dose }) => !cutoff || getRemindAt(dose) < cutoff.fireAt));
  const namedDoses = hideMedicineNames ? [] : doses;

  return {
    schedule: {
      doses: doses.map((medicineDose) => toPlannedDose(medicineDose, now)),
      repeatOffsetsMs: repeatsEnabled ? REPEAT_OFFSETS_MS : [],
      repeatedGroupCount: REPEATED_GROUP_COUNT,
      notices: cutoff ? [{ id: 'lastNotice', alarmTone: null, ...cutoff }] : [],
      labels: translateText('reminders.labels', { returnObjects: true }),
    },
    doseTexts: Object.fromEntries(
      namedDoses.map((medicineDose) => [medicineDose.dose.id, toDoseText(medicineDose)]),
    ),
  };
}
