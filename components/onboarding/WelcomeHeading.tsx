import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import darkLogo from '@/assets/icons/splash-dark.png';
import lightLogo from '@/assets/icons/splash-light.png';
import { AppText } from '@/components/ui/AppText';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

export function WelcomeHeading(): ReactNode {
  return (
    <View style={styles.container}>
      <Image
        aria-hidden
        source={useColorScheme() === 'dark' ? darkLogo : lightLogo}
        contentFit="contain"
        style={styles.logo}
      />
      <AppText role="heading" variant="title" align="center">
        {translateText('common.appName')}
      </AppText>
      <AppText color="textSecondary" align="center">
        {translateText('onboarding.welcome.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs },
  logo: { flexGrow: 1, minHeight: 96, maxHeight: 200 },
});
