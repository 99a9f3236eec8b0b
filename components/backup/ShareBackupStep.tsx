import { type ReactNode, use, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { type BackupFile, recordBackup } from '@/lib/core/usecases/backup/createBackup';
import { requestConfirmation } from '@/lib/hooks/prompts';
import { showWriteFailure } from '@/lib/hooks/showWriteFailure';
import { TapGuardContext } from '@/lib/hooks/tapGuardContext';
import { useServices } from '@/lib/hooks/useAppContext';
import { useCommand } from '@/lib/hooks/useCommand';
import { useFormExit } from '@/lib/hooks/useFormExit';
import { translateText } from '@/lib/i18n';

export function ShareBackupStep({ backupFile }: { backupFile: BackupFile }): ReactNode {
  const { fileSharing } = useServices();
  const runRecordBackup = useCommand(recordBackup);
  const { blockLastArea } = use(TapGuardContext);
  const [stage, setStage] = useState<'ready' | 'shared'>('ready');
  const { exitForm } = useFormExit(stage === 'ready', () =>
    requestConfirmation({ ...translateText('backup.unsaved', { returnObjects: true }), isDestructive: true }),
  );

  async function shareBackup(): Promise<void> {
    try {
      await fileSharing.shareFile(backupFile);
      // "Yes, it’s saved" appears where the share button was.
      blockLastArea();
      setStage('shared');
    } catch (error) {
      await showWriteFailure(error, translateText('backup.failed', { returnObjects: true }));
    }
  }

  async function confirmSaved(): Promise<void> {
    if ((await runRecordBackup(backupFile.createdAt)).isSuccess) exitForm();
  }

  return (
    <EmptyState
      icon="document-lock-outline"
      title={translateText(`backup.${stage}.title`)}
      message={translateText(`backup.${stage}.message`, { fileName: backupFile.fileName })}
    >
      {stage === 'shared' && <Button label={translateText('backup.shared.confirm')} onPress={confirmSaved} />}
      <Button
        variant={stage === 'ready' ? 'primary' : 'secondary'}
        icon="share-outline"
        label={translateText(`backup.${stage}.share`)}
        onPress={shareBackup}
      />
    </EmptyState>
  );
}
