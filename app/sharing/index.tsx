import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { LinkRow } from '@/components/ui/LinkRow';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { Section } from '@/components/ui/Section';
import { readSharingOverview } from '@/lib/core/usecases/sharing/readSharingOverview';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

export default function SharingScreen(): ReactNode {
  const { profiles, people } = useReadModel(readSharingOverview);
  return (
    <ScreenContainer title={translateText('sharing.title')}>
      <View style={{ gap: SPACING.xxl }}>
        <Section title={translateText('sharing.profiles.title')} gap={SPACING.sm}>
          <AppText color="textSecondary">{translateText('sharing.profiles.message')}</AppText>
          <View>
            {profiles.map(({ id, ...text }) => (
              <LinkRow key={id} {...text} icon="person-outline" href={`/sharing/profiles/${id}`} />
            ))}
          </View>
          <Button
            variant="tonal"
            icon="add"
            label={translateText('sharing.profiles.add')}
            onPress={() => router.navigate('/sharing/profiles/new')}
          />
        </Section>
        <Section title={translateText('sharing.people.title')} gap={SPACING.sm}>
          <AppText color="textSecondary">{translateText('sharing.people.message')}</AppText>
          <View>
            {people.map(({ id, ...text }) => (
              <LinkRow key={id} {...text} icon="person-outline" href={`/sharing/people/${id}`} />
            ))}
          </View>
          <Button
            variant="tonal"
            icon="folder-open-outline"
            label={translateText('sharing.follow.title')}
            onPress={() => router.navigate('/sharing/follow')}
          />
        </Section>
      </View>
    </ScreenContainer>
  );
}
