import type { ReactNode } from 'react';

import { DataSection } from '@/components/backup/DataSection';
import { AboutSection } from '@/components/settings/AboutSection';
import { PrivacySection } from '@/components/settings/PrivacySection';
import { RemindersSection } from '@/components/settings/RemindersSection';
import { SubscriptionSection } from '@/components/settings/SubscriptionSection';
import { UnitsSection } from '@/components/settings/UnitsSection';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { translateText } from '@/lib/i18n';

export default function SettingsScreen(): ReactNode {
  return (
    <ScreenContainer title={translateText('settings.title')}>
      <RemindersSection />
      <UnitsSection />
      <PrivacySection />
      <DataSection />
      <SubscriptionSection />
      <AboutSection />
    </ScreenContainer>
  );
}
