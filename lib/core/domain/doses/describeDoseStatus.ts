import type { TextContext } from '@/lib/core/domain/text/textContext';
import { type TimeZone, toLocalDate, toWallTime } from '@/lib/core/domain/time/wallTime';

import { type Dose, isLogged } from './dose';
import type { DoseRecord } from './doseRecord';

interface DoseStatusSource extends Omit<DoseRecord, 'dose'> {
  dose: Pick<
    Dose,
    'timeZone' | 'scheduledAt' | 'takenAt' | 'snoozeUntil' | 'source' | 'predatesMedicine' | 'isLoggedLater'
  >;
}

function describeState(
  { dose, state, isUpcoming }: DoseStatusSource,
  { formatter, translateText }: TextContext,
  timeZone: TimeZone,
): string {
  if (dose.takenAt !== null) {
    const { localDate, localTime } = toWallTime(dose.takenAt, timeZone);
    const time = formatter.formatTime(localTime);
    return localDate === toLocalDate(dose.scheduledAt, timeZone)
      ? translateText('doses.status.taken', { time })
      : translateText('doses.status.takenOnDate', { time, date: formatter.formatDate(localDate, 'short') });
  }
  if (state === 'skipped' || state === 'missed') return translateText(`doses.state.${state}`);
  if (state === 'snoozed' && dose.snoozeUntil !== null) {
    const time = formatter.formatInstantTime(dose.snoozeUntil, timeZone);
    return translateText('doses.status.snoozed', { time });
  }
  if (dose.predatesMedicine) return translateText('doses.status.predatesMedicine');
  return translateText(isUpcoming ? 'doses.status.upcoming' : 'doses.status.due');
}

/** Returns text such as "Taken at 08:05 from the widget" or "Skipped · logged later". */
export function describeDoseStatus(
  record: DoseStatusSource,
  textContext: TextContext,
  timeZone: TimeZone = record.dose.timeZone,
): string {
  const { source, isLoggedLater } = record.dose;
  const status = describeState(record, textContext, timeZone);
  if (!isLogged(record.state)) return status;
  if (isLoggedLater) return textContext.translateText('doses.source.loggedLater', { status });
  return source === 'widget' || source === 'alarm'
    ? textContext.translateText(`doses.source.${source}`, { status })
    : status;
}
