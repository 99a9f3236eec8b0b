import type { ReactNode } from 'react';

import { RestoreSteps } from '@/components/backup/RestoreSteps';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';

export default function RestoreScreen(): ReactNode {
  return (
    <ScreenContainer title={translateText('restore.title')}>
      <RestoreSteps database={useRuntime().context.database} />
    </ScreenContainer>
  );
}
