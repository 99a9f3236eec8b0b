import { selectFollowedPeople } from '@/lib/core/db/followedPeople';
import { selectShareProfiles } from '@/lib/core/db/shareProfiles';
import { formatPersonName } from '@/lib/core/domain/sharing/followedPerson';
import type { UseCaseContext } from '@/lib/core/usecases/context';

import { describeLastUpdate, describePackageDate } from './updateText';

type SharingOverview = Record<'profiles' | 'people', { id: string; title: string; subtitle: string }[]>;

export function readSharingOverview(context: UseCaseContext): SharingOverview {
  return {
    profiles: selectShareProfiles(context.database).map(({ id, followerLabel, lastSentAt }) => ({
      id,
      title: followerLabel,
      subtitle: describeLastUpdate(context, lastSentAt),
    })),
    people: selectFollowedPeople(context.database).map((person) => ({
      id: person.id,
      title: formatPersonName(person),
      subtitle: describePackageDate(context, person.packageCreatedAt),
    })),
  };
}
