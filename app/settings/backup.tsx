import type { ReactNode } from 'react';

import { BackupSteps } from '@/components/backup/BackupSteps';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { translateText } from '@/lib/i18n';

export default function BackupScreen(): ReactNode {
  return (
    <ScreenContainer title={translateText('backup.title')}>
      <BackupSteps />
    </ScreenContainer>
  );
}
