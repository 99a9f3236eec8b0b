import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { Section } from '@/components/ui/Section';
import { navigateBack } from '@/lib/hooks/navigateBack';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

const TOPICS = ['percentage', 'period', 'missed', 'streak', 'excluded', 'pattern'] as const;

export default function CountingMethodScreen(): ReactNode {
  return (
    <ScreenContainer title={translateText('progress.method.title')}>
      {TOPICS.map((topic) => (
        <Section key={topic} title={translateText(`progress.method.${topic}.title`)} gap={SPACING.xs}>
          <AppText>{translateText(`progress.method.${topic}.text`)}</AppText>
        </Section>
      ))}
      <Button variant="secondary" label={translateText('common.done')} onPress={navigateBack} />
    </ScreenContainer>
  );
}
