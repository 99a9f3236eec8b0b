import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FollowedVitalHistory } from '@/components/sharing/FollowedVitalHistory';
import { useFollowedPerson } from '@/components/sharing/useFollowedPerson';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { ScreenContainer } from '@/components/ui/ScreenContainer';

export default function FollowedVitalScreen(): ReactNode {
  const { personId, vitalId } = useLocalSearchParams<{ personId: string; vitalId: string }>();
  const person = useFollowedPerson(personId);
  const followedVital = person?.content.vitals.find(({ vital }) => vital.id === vitalId);
  if (!person || !followedVital) return <NotFoundScreen />;

  return (
    <ScreenContainer title={followedVital.vital.name} isScrollable={false}>
      <FollowedVitalHistory person={person} {...followedVital} />
    </ScreenContainer>
  );
}
