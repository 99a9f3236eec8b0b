import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { translateText } from '@/lib/i18n';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScreenContainer } from './ScreenContainer';

/** Shown for an unknown route and for a link to a deleted record. */
export function NotFoundScreen(): ReactNode {
  return (
    <ScreenContainer>
      <EmptyState
        icon="search-outline"
        title={translateText('common.notFound.title')}
        message={translateText('common.notFound.message')}
      >
        <Button label={translateText('common.notFound.action')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </ScreenContainer>
  );
}
