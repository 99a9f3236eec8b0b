import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Database } from '@/lib/core/db/database';
import type { Bytes } from '@/lib/core/domain/bytes';
import { pickContainerFile } from '@/lib/core/usecases/storage/pickContainerFile';
import { useServices } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';

import { ConfirmRestoreStep, type OpenedBackup } from './ConfirmRestoreStep';
import { showRestoreFailure } from './showRestoreFailure';
import { UnlockBackupStep } from './UnlockBackupStep';

/** `database` is null on the recovery screen. */
export function RestoreSteps({ database }: { database: Database | null }): ReactNode {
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

  if (!selection) {
    return (
      <EmptyState
        icon="folder-open-outline"
        title={translateText('restore.pick.title')}
        message={translateText('restore.pick.message')}
      >
        <Button label={translateText('restore.pick.action')} showsProgress onPress={pickBackup} />
      </EmptyState>
    );
  }
  return (
    <>
      {'fileBytes' in selection ? (
        <UnlockBackupStep
          database={database}
          fileBytes={selection.fileBytes}
          onOpened={setSelection}
          onInvalidFile={clearSelection}
        />
      ) : (
        <ConfirmRestoreStep database={database} {...selection} />
      )}
      <Button variant="text" label={translateText('restore.pickAnother')} onPress={clearSelection} />
    </>
  );
}
