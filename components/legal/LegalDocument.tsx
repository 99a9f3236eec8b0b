import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { Section } from '@/components/ui/Section';
import { navigateBack } from '@/lib/hooks/navigateBack';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

export function LegalDocument({ documentName }: { documentName: 'terms' | 'privacy' }): ReactNode {
  const { title, summary, sections } = translateText(`legal.${documentName}`, { returnObjects: true });
  return (
    <ScreenContainer title={title}>
      <AppText weight="medium">{summary}</AppText>
      {sections.map(({ heading, body }) => (
        <Section key={heading} title={heading} gap={SPACING.xs}>
          <AppText>{body}</AppText>
        </Section>
      ))}
      <Button variant="secondary" label={translateText('common.done')} onPress={navigateBack} />
    </ScreenContainer>
  );
}
