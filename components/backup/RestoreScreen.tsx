import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import type { Database } from '@/lib/core/db/database';
import type { Bytes } from '@/lib/core/domain/bytes';
import { pickContainerFile } from '@/lib/core/usecases/storage/pickContainerFile';
import { useServices } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';

import { ConfirmRestoreStep, type OpenedBackup } from './ConfirmRestoreStep';
import { showRestoreFailure } from './showRestoreFailure';
import { UnlockBackupStep } from './UnlockBackupStep';

interface RestoreScreenProps extends Pick<ScreenHeaderProps, 'onBack'> {
  /** Null during recovery. */
  database: Database | null;
}

export function RestoreScreen({ database, onBack }: RestoreScreenProps): ReactNode {
  const services = useServices();
  const [selection, setSelection] = useState<{ fileBytes: Bytes } | OpenedBackup | null>(null);
  const clearSelection = (): void => setSelection(null);

  async function pickBackup(): Promise<void> {
    try {
      const fileBytes = await pickContainerFile(services, 'backup');
      if (fileBytes) setSelection({ fileBytes });
    } catch (error) {
      void showRestoreFailure(error);
    }
  }

  // The key makes each step start scrolled to the top.
  const stepName = !selection ? 'pick' : 'fileBytes' in selection ? 'unlock' : 'confirm';

  return (
    <ScreenContainer key={stepName} title={translateText('restore.title')} onBack={onBack}>
      {!selection ? (
        <EmptyState
          icon="folder-open-outline"
          title={translateText('restore.pick.title')}
          message={translateText('restore.pick.message')}
        >
          <Button label={translateText('restore.pick.action')} showsProgress onPress={pickBackup} />
        </EmptyState>
      ) : 'fileBytes' in selection ? (
        <UnlockBackupStep
          database={database}
          fileBytes={selection.fileBytes}
          onOpened={setSelection}
          onInvalidFile={clearSelection}
        />
      ) : (
        <ConfirmRestoreStep database={database} {...selection} />
      )}
      {selection && (
        <Button variant="text" label={translateText('restore.pickAnother')} onPress={clearSelection} />
      )}
    </ScreenContainer>
  );
}
