import type { DoseCounts } from '@/lib/core/domain/adherence/adherence';
import { describeDoseStatus } from '@/lib/core/domain/doses/describeDoseStatus';
import { groupBy } from '@/lib/core/domain/groupBy';
import type { TextContext } from '@/lib/core/domain/text/textContext';
import type { LocalDate } from '@/lib/core/domain/time/localDate';

import type { SharedDose } from './sharePackage';
import {
  DISPLAY_TIME_ZONE,
  getTimestampDate,
  sortByTimestamp,
  type Timestamp,
  toDisplayInstant,
} from './timestamp';

export interface FollowedDay {
  date: LocalDate;
  /** As-needed doses are not counted. */
  counts: DoseCounts & { openCount: number };
  /** Oldest first. */
  doses: SharedDose[];
}

function countDoses(doses: SharedDose[]): FollowedDay['counts'] {
  const countState = (state: SharedDose['state']): number =>
    doses.filter((dose) => dose.state === state && !dose.asNeeded).length;
  return {
    takenCount: countState('taken'),
    skippedCount: countState('skipped'),
    missedCount: countState('missed'),
    openCount: countState('pending'),
  };
}

/** Returns the days that have doses, newest first. */
export function groupDosesByDay(doses: readonly SharedDose[]): FollowedDay[] {
  return [...groupBy(sortByTimestamp(doses), ({ at }) => getTimestampDate(at))]
    .map(([date, dayDoses]) => ({ date, counts: countDoses(dayDoses), doses: dayDoses }))
    .sort((first, second) => (first.date < second.date ? 1 : -1));
}

/** Returns the status that `dose` had when its package was `created`. */
export function describeSharedDose(dose: SharedDose, created: Timestamp, textContext: TextContext): string {
  if (dose.asNeeded) return textContext.translateText('doses.status.takenAsNeeded');
  return describeDoseStatus(
    {
      state: dose.state,
      isUpcoming: Date.parse(dose.at) > Date.parse(created),
      dose: {
        timeZone: DISPLAY_TIME_ZONE,
        scheduledAt: toDisplayInstant(dose.at),
        takenAt: dose.takenAt ? toDisplayInstant(dose.takenAt) : null,
        snoozeUntil: null,
        source: null,
        predatesMedicine: false,
        isLoggedLater: false,
      },
    },
    textContext,
  );
}
