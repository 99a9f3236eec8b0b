import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PackageList } from '@/components/sharing/PackageList';
import { useFollowedPerson } from '@/components/sharing/useFollowedPerson';
import { IconButton } from '@/components/ui/IconButton';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { removeFollowedPerson } from '@/lib/core/usecases/sharing/followedPeople';
import { requestConfirmation } from '@/lib/hooks/prompts';
import { useCommand } from '@/lib/hooks/useCommand';
import { translateText } from '@/lib/i18n';

export default function FollowedPersonScreen(): ReactNode {
  const { personId } = useLocalSearchParams<{ personId: string }>();
  const person = useFollowedPerson(personId);
  const runRemoveFollowedPerson = useCommand(removeFollowedPerson);
  if (!person) return <NotFoundScreen />;

  const { name } = person;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translateText('sharing.person.removeTitle', { name }),
      message: translateText('sharing.person.removeMessage'),
      confirmLabel: translateText('sharing.person.remove'),
      isDestructive: true,
    });
    if (isConfirmed && (await runRemoveFollowedPerson(personId)).isSuccess) router.dismissTo('/sharing');
  }

  return (
    <ScreenContainer
      title={name}
      isScrollable={false}
      headerAction={
        <IconButton
          icon="trash-outline"
          accessibilityLabel={translateText('sharing.person.removeLabel')}
          onPress={confirmRemoval}
        />
      }
    >
      <PackageList person={person} />
    </ScreenContainer>
  );
}
