import { deleteFollowedPerson, selectFollowedPerson } from '@/lib/core/db/followedPeople';
import { selectSettings } from '@/lib/core/db/settings';
import { type DoseCounts, sumDoseCounts } from '@/lib/core/domain/adherence/adherence';
import { type FollowedDay, groupDosesByDay } from '@/lib/core/domain/sharing/followedDoses';
import { formatPersonName } from '@/lib/core/domain/sharing/followedPerson';
import { type FollowedVital, groupReadingsByVital } from '@/lib/core/domain/sharing/followedVitals';
import type { SharePackage } from '@/lib/core/domain/sharing/sharePackage';
import { getTimestampDate, getTimestampOffset } from '@/lib/core/domain/sharing/timestamp';
import type { DateRange } from '@/lib/core/domain/time/localDate';
import { getPeriodRange } from '@/lib/core/domain/time/period';
import { getUtcOffset } from '@/lib/core/domain/time/wallTime';
import type { UseCaseContext } from '@/lib/core/usecases/context';

import { describePackageDate } from './updateText';

interface StoredPerson {
  name: string;
  packageDateText: string;
  packageJson: string;
  now: number;
}

export interface PackageContent extends Pick<SharePackage, 'created' | 'periodDays'> {
  dateRange: DateRange;
  /** The sender's UTC offset differed from this phone's when the package was created. */
  hasOtherUtcOffset: boolean;
  counts: DoseCounts;
  days: FollowedDay[];
  vitals: FollowedVital[];
}

/** Leaves the package unparsed, because a read model runs again each minute. */
export function readFollowedPerson(context: UseCaseContext, personId: string): StoredPerson | null {
  const person = selectFollowedPerson(context.database, personId);
  if (!person) return null;
  return {
    name: formatPersonName(person),
    packageDateText: describePackageDate(context, person.packageCreatedAt),
    packageJson: person.packageJson,
    now: context.services.clock.getTime(),
  };
}

/** `packageJson` was validated when it was imported or restored. The result never depends on the current time. */
export function readPackageContent(
  { database, services, translateText }: UseCaseContext,
  packageJson: string,
): PackageContent {
  const { created, periodDays, doses, vitals } = JSON.parse(packageJson) as SharePackage;
  const days = groupDosesByDay(doses);
  return {
    created,
    periodDays,
    dateRange: getPeriodRange(getTimestampDate(created), periodDays),
    hasOtherUtcOffset:
      getTimestampOffset(created) !== getUtcOffset(Date.parse(created), services.clock.getTimeZone()),
    counts: sumDoseCounts(days.map(({ counts }) => counts)),
    days,
    vitals: groupReadingsByVital(vitals, selectSettings(database), translateText),
  };
}

export function removeFollowedPerson({ database, runTransaction }: UseCaseContext, personId: string): void {
  runTransaction(() => deleteFollowedPerson(database, personId));
}
