import { type ReactNode, use, useState } from 'react';

import { PasscodeForm } from '@/components/passcode/PasscodeForm';
import { Button } from '@/components/ui/Button';
import { StepHeading } from '@/components/ui/StepHeading';
import { ContainerError } from '@/lib/core/crypto/containerError';
import type { PasscodeKind } from '@/lib/core/crypto/passcodeForm';
import type { Database } from '@/lib/core/db/database';
import type { Bytes } from '@/lib/core/domain/bytes';
import { openBackup } from '@/lib/core/usecases/backup/openBackup';
import { previewRestore } from '@/lib/core/usecases/backup/previewRestore';
import { TapGuardContext } from '@/lib/hooks/tapGuardContext';
import { useServices } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';

import type { OpenedBackup } from './ConfirmRestoreStep';
import { showRestoreFailure } from './showRestoreFailure';
import { useProgressOverlay } from './useProgressOverlay';

interface UnlockBackupStepProps {
  database: Database | null;
  fileBytes: Bytes;
  onOpened: (openedBackup: OpenedBackup) => void;
  onInvalidFile: () => void;
}

export function UnlockBackupStep({
  database,
  fileBytes,
  onOpened,
  onInvalidFile,
}: UnlockBackupStepProps): ReactNode {
  const { crypto } = useServices();
  const { blockLastArea } = use(TapGuardContext);
  const [kind, setKind] = useState<PasscodeKind>('passcode');
  const { overlay, runWithProgress } = useProgressOverlay(translateText('restore.unlock.progress'));

  async function submitPasscode(passcode: string, showError: (message: string) => void): Promise<void> {
    try {
      const openedBackup = await runWithProgress(async (onProgress) => {
        const backup = await openBackup(crypto, fileBytes, passcode, onProgress);
        return { backup, preview: await previewRestore(database, backup) };
      });
      // "Replace and restore" appears where "Open backup" was.
      blockLastArea();
      onOpened(openedBackup);
    } catch (error) {
      if (error instanceof ContainerError) {
        if (error.code === 'wrongPasscode') return showError(translateText('restore.errors.wrongPasscode'));
        onInvalidFile();
      }
      await showRestoreFailure(error);
    }
  }

  return (
    <>
      <StepHeading
        title={translateText(`restore.unlock.${kind}.title`)}
        message={translateText('restore.unlock.message')}
      />
      <PasscodeForm
        key={kind}
        kind={kind}
        submitLabel={translateText('restore.unlock.action')}
        onSubmit={submitPasscode}
      />
      <Button
        variant="secondary"
        label={translateText(`restore.unlock.${kind}.useOther`)}
        onPress={() => setKind(kind === 'passcode' ? 'passphrase' : 'passcode')}
      />
      {overlay}
    </>
  );
}
