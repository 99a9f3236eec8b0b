import { HOUR_MS } from '@/lib/core/domain/time/durations';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import type { LocalTime } from '@/lib/core/domain/time/localTime';
import type { TimeZone, WallTime } from '@/lib/core/domain/time/wallTime';

/** The states that are stored. `missed` and the end of a snooze are derived by `getDoseState`. */
export const STORED_DOSE_STATES = ['pending', 'snoozed', 'taken', 'skipped'] as const;
type StoredDoseState = (typeof STORED_DOSE_STATES)[number];
export type DoseState = StoredDoseState | 'missed';

/** `alarm` covers every reminder, standard notifications included. */
export const DOSE_SOURCES = ['app', 'widget', 'alarm'] as const;
export type DoseSource = (typeof DOSE_SOURCES)[number];

export const MISSED_AFTER_MS = 12 * HOUR_MS;

/** A due dose is dated at most this far from today: 12 hours, plus a time zone switch of up to 26. */
export const MAX_DATE_SHIFT_DAYS = 2;

export interface Dose {
  id: string;
  medicineId: string;
  /** With `medicineId` and `localTime`, the identity of the dose. Adherence counts it on this date. */
  localDate: LocalDate;
  /** The time in the schedule. `scheduledAt` can differ from it in a DST gap and after travel. */
  localTime: LocalTime;
  /** The time zone in which history shows the instants of this dose. */
  timeZone: TimeZone;
  scheduledAt: number;
  /** From this instant an unlogged dose is missed, or expired if `predatesMedicine`. */
  deadlineAt: number;
  state: StoredDoseState;
  /** The time of the latest action, undo and correction included. */
  actedAt: number | null;
  /** Non-null exactly when `state` is `taken`. */
  takenAt: number | null;
  /** Non-null exactly when `state` is `snoozed`. */
  snoozeUntil: number | null;
  source: DoseSource | null;
  /** The time had passed when the medicine was saved. Such a dose has no reminder and is never missed. */
  predatesMedicine: boolean;
  /** The user corrected the dose afterwards. */
  isLoggedLater: boolean;
  /** The dose was open in a restored backup, so it may have been logged after that backup was made. */
  isUnconfirmedAfterRestore: boolean;
  /** Copied from the medicine and its schedule, so that an edit does not rewrite history. */
  strength: string | null;
  amount: string | null;
  instruction: string | null;
}

type DoseTiming = Pick<Dose, 'state' | 'deadlineAt' | 'snoozeUntil' | 'predatesMedicine'>;

export function createDoseId(medicineId: string, { localDate, localTime }: WallTime): string {
  return `${medicineId}_${localDate}_${localTime.replace(':', '')}`;
}

export function isLogged(state: DoseState): state is 'taken' | 'skipped' {
  return state === 'taken' || state === 'skipped';
}

export function isOpen(state: DoseState): state is 'pending' | 'snoozed' {
  return state === 'pending' || state === 'snoozed';
}

/** An expired dose is neither listed nor counted. Check this before `getDoseState`. */
export function isExpired(dose: DoseTiming, now: number): boolean {
  return dose.predatesMedicine && !isLogged(dose.state) && dose.deadlineAt <= now;
}

/** A dose that predates its medicine may have been taken already, so it rings only after a snooze. */
export function hasReminder(dose: DoseTiming): boolean {
  return !dose.predatesMedicine || dose.state === 'snoozed';
}

/** No reminder rings from this instant. It is before `deadlineAt` only if `predatesMedicine`. */
export function getReminderDeadline({ scheduledAt }: Dose): number {
  return scheduledAt + MISSED_AFTER_MS;
}

export function getDoseState(dose: DoseTiming, now: number): DoseState {
  if (isLogged(dose.state)) return dose.state;
  if (dose.deadlineAt <= now) return 'missed';
  return dose.snoozeUntil !== null && now < dose.snoozeUntil ? 'snoozed' : 'pending';
}

/** Returns text such as "2 tablets · with breakfast", or an empty string. */
export function formatDoseDetail({ amount, instruction }: Pick<Dose, 'amount' | 'instruction'>): string {
  return [amount, instruction].filter(Boolean).join(' · ');
}

export function isOpenAt(dose: DoseTiming, now: number): boolean {
  return isOpen(getDoseState(dose, now));
}

/** An upcoming dose is unlogged and not yet due. Only these follow edits and time zone switches. */
export function isUpcoming(dose: Pick<Dose, 'state' | 'scheduledAt'>, now: number): boolean {
  return !isLogged(dose.state) && dose.scheduledAt > now;
}

/** Returns `dose` as an ordinary pending dose that is due at `scheduledAt`. */
export function rescheduleDose(dose: Dose, scheduledAt: number): Dose {
  const deadlineAt = scheduledAt + MISSED_AFTER_MS;
  return { ...dose, scheduledAt, deadlineAt, state: 'pending', snoozeUntil: null, predatesMedicine: false };
}
