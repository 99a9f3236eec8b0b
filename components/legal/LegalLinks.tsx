import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { translateText } from '@/lib/i18n';

export function LegalLinks(): ReactNode {
  return (
    <WrappingRow>
      <Button
        variant="text"
        label={translateText('legal.terms.title')}
        onPress={() => router.navigate('/legal/terms')}
      />
      <Button
        variant="text"
        label={translateText('legal.privacy.title')}
        onPress={() => router.navigate('/legal/privacy')}
      />
    </WrappingRow>
  );
}
