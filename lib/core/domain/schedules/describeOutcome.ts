import { isLogged, isUpcoming } from '@/lib/core/domain/doses/dose';
import type { TextContext } from '@/lib/core/domain/text/textContext';
import { addDays } from '@/lib/core/domain/time/localDate';

import type { TimeOutcome } from './planDoses';
import { findScheduledDate } from './recurrence';
import type { Schedule } from './schedule';

/** Describes what saving `schedule` does to one of today's doses or times. */
export function describeOutcome(
  outcome: TimeOutcome,
  schedule: Schedule,
  now: number,
  { formatter, translateText }: TextContext,
): string {
  const times = {
    oldTime:
      'dose' in outcome ? formatter.formatInstantTime(outcome.dose.scheduledAt, outcome.dose.timeZone) : '',
    newTime: 'newTime' in outcome ? formatter.formatTime(outcome.newTime) : '',
  };
  if (outcome.kind !== 'kept' && outcome.kind !== 'deferred')
    return translateText(`medicines.outcome.${outcome.kind}`, times);

  const nextDate = findScheduledDate(schedule, addDays(outcome.localDate, 1));
  const deferral = nextDate
    ? translateText('medicines.outcome.deferred', {
        ...times,
        date: formatter.formatRelativeDate(nextDate, outcome.localDate, 'inline'),
      })
    : translateText('medicines.outcome.omitted', times);
  if (outcome.kind === 'deferred') return deferral;

  const unloggedKey = isUpcoming(outcome.dose, now) ? 'keptUpcoming' : 'kept';
  const retentionKey = isLogged(outcome.dose.state) ? 'keptLogged' : unloggedKey;
  return `${translateText(`medicines.outcome.${retentionKey}`, times)} ${deferral}`;
}
