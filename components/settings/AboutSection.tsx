import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { LinkRow } from '@/components/ui/LinkRow';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { showMessage } from '@/lib/hooks/prompts';
import { translateText } from '@/lib/i18n';

export function AboutSection(): ReactNode {
  const disclaimerTitle = translateText('settings.about.disclaimer');
  return (
    <Section title={translateText('settings.about.title')}>
      <ListRow
        title={disclaimerTitle}
        onPress={() => showMessage({ title: disclaimerTitle, message: translateText('common.disclaimer') })}
      />
      <LinkRow href="/legal/terms" title={translateText('legal.terms.title')} />
      <LinkRow href="/legal/privacy" title={translateText('legal.privacy.title')} />
      <ListRow title={translateText('settings.about.version')} subtitle={Constants.expoConfig?.version} />
    </Section>
  );
}
