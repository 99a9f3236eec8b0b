import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { translateText } from '@/lib/i18n';

/** The error text is not shown: a database error can quote the user's records. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ScreenContainer isRoot>
      <EmptyState
        icon="construct-outline"
        title={translateText('common.renderError.title')}
        message={translateText('common.renderError.message')}
      >
        <Button label={translateText('common.tryAgain')} onPress={retry} />
      </EmptyState>
    </ScreenContainer>
  );
}
