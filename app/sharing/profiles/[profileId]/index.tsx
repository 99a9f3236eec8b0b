import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SendUpdateButton } from '@/components/sharing/SendUpdateButton';
import { ShareProfileActions } from '@/components/sharing/ShareProfileActions';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { Section } from '@/components/ui/Section';
import { readShareProfile } from '@/lib/core/usecases/sharing/readShareProfile';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';

export default function ShareProfileScreen(): ReactNode {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const profile = useReadModel(readShareProfile, profileId);
  if (!profile) return <NotFoundScreen />;

  const { draft, sharedItems, lastUpdateText } = profile;
  const editProfile = (): void => router.navigate(`/sharing/profiles/${profileId}/edit`);

  return (
    <ScreenContainer
      title={draft.followerLabel}
      headerAction={<Button variant="text" label={translateText('common.edit')} onPress={editProfile} />}
      footer={<SendUpdateButton profile={profile} />}
    >
      <FactRow icon="time-outline" text={lastUpdateText} />
      {sharedItems.length > 0 ? (
        <Section title={translateText('sharing.profile.contents')}>
          <AppText color="textSecondary">
            {translateText('sharing.profile.summary', { count: draft.periodDays, name: draft.patientName })}
          </AppText>
          {sharedItems.map(({ id, ...text }) => (
            <ListRow key={id} {...text} leading={<Icon name="eye-outline" color="textSecondary" />} />
          ))}
        </Section>
      ) : (
        <Banner
          variant="info"
          title={translateText('sharing.profile.emptyTitle')}
          message={translateText('sharing.profile.emptyMessage')}
        >
          <Button label={translateText('sharing.profile.choose')} onPress={editProfile} />
        </Banner>
      )}
      <FactRow icon="lock-closed-outline" text={translateText('sharing.form.privacy')} />
      <ShareProfileActions profile={profile} />
    </ScreenContainer>
  );
}
