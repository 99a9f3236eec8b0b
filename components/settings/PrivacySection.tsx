import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Section';
import { translateText } from '@/lib/i18n';

import { PrivacySwitches } from './PrivacySwitches';

export function PrivacySection(): ReactNode {
  return (
    <Section title={translateText('settings.privacy.title')}>
      <PrivacySwitches />
    </Section>
  );
}
