import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LegalLinks } from '@/components/legal/LegalLinks';
import { WelcomeHeading } from '@/components/onboarding/WelcomeHeading';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { translateText } from '@/lib/i18n';

export default function WelcomeScreen(): ReactNode {
  const text = translateText('onboarding.welcome', { returnObjects: true });
  return (
    <ScreenContainer
      isRoot
      footer={<Button label={text.action} onPress={() => router.navigate('/onboarding/disclaimer')} />}
    >
      <WelcomeHeading />
      <View>
        <ListRow leading={<Icon name="notifications-outline" color="action" />} {...text.reminders} />
        <ListRow leading={<Icon name="pulse-outline" color="action" />} {...text.vitals} />
        <ListRow leading={<Icon name="lock-closed-outline" color="action" />} {...text.privacy} />
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        {text.restoreHint}
      </AppText>
      <LegalLinks />
    </ScreenContainer>
  );
}
