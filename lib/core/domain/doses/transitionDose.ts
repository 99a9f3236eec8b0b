import { MINUTE_MS } from '@/lib/core/domain/time/durations';
import { type TimeZone, toLocalDate } from '@/lib/core/domain/time/wallTime';

import { type Dose, type DoseSource, getReminderDeadline, isLogged, isOpenAt, isUpcoming } from './dose';
import type { DoseActionType } from './doseAction';

/** `pending` clears the record, which makes the dose missed if its deadline has passed. */
export type DoseCorrection = { state: 'taken'; takenAt: number } | { state: 'skipped' | 'pending' };

type DoseCommand =
  { actionType: DoseActionType | 'undo' } | { actionType: 'correct'; correction: DoseCorrection };

export type DoseAction = DoseCommand & { doseIds: string[]; actedAt: number; source: DoseSource };

interface TransitionOptions {
  snoozeMinutes: number;
  timeZone: TimeZone;
  now: number;
}

export function canSnooze(dose: Dose, snoozeMinutes: number, now: number): boolean {
  const snoozeUntil = now + snoozeMinutes * MINUTE_MS;
  return !isLogged(dose.state) && snoozeUntil > dose.scheduledAt && snoozeUntil < getReminderDeadline(dose);
}

export function canUndo({ state, actedAt }: Dose, timeZone: TimeZone, now: number): boolean {
  return isLogged(state) && actedAt !== null && toLocalDate(actedAt, timeZone) >= toLocalDate(now, timeZone);
}

/** A queued action can arrive late or twice, after the user has already acted on the dose again. */
function isSuperseded(action: DoseAction, { state, actedAt }: Dose, now: number): boolean {
  if (action.source === 'app' || actedAt === null) return false;
  // The stored time came from a clock that has since been corrected, so it says nothing about the order.
  if (actedAt > now && action.actedAt <= now) return false;
  // On a tie, only Take or Skip replaces a snooze. A replayed Snooze could compute another length for its group.
  const winsTie = state === 'snoozed' && action.actionType !== 'snooze';
  return winsTie ? actedAt > action.actedAt : actedAt >= action.actedAt;
}

function getStateChange(
  dose: Dose,
  action: DoseAction,
  { snoozeMinutes, timeZone }: TransitionOptions,
): Partial<Dose> | null {
  const { actedAt } = action;
  switch (action.actionType) {
    case 'take':
      return isLogged(dose.state) ? null : { state: 'taken', takenAt: actedAt };
    case 'skip':
      return isOpenAt(dose, actedAt) ? { state: 'skipped' } : null;
    case 'snooze':
      return canSnooze(dose, snoozeMinutes, actedAt)
        ? { state: 'snoozed', snoozeUntil: actedAt + snoozeMinutes * MINUTE_MS }
        : null;
    case 'undo':
      return canUndo(dose, timeZone, actedAt) ? { state: 'pending' } : null;
    case 'correct':
      return isUpcoming(dose, actedAt)
        ? null
        : { ...action.correction, isLoggedLater: isLogged(action.correction.state) };
  }
}

/** Returns `dose` after `action`, judged at `action.actedAt`, or null when the action does not apply. */
export function transitionDose(dose: Dose, action: DoseAction, options: TransitionOptions): Dose | null {
  const change = isSuperseded(action, dose, options.now) ? null : getStateChange(dose, action, options);
  if (!change) return null;
  const source = change.state === 'pending' ? null : action.source;
  return {
    ...dose,
    actedAt: action.actedAt,
    source,
    takenAt: null,
    snoozeUntil: null,
    isLoggedLater: false,
    ...change,
  };
}
