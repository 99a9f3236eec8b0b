import type { ReactNode } from 'react';

import { PasscodeForm } from '@/components/passcode/PasscodeForm';
import { Button } from '@/components/ui/Button';
import { StepHeading } from '@/components/ui/StepHeading';
import type { PasscodeKind } from '@/lib/core/crypto/passcodeForm';
import { type BackupFile, createBackup } from '@/lib/core/usecases/backup/createBackup';
import { showWriteFailure } from '@/lib/hooks/showWriteFailure';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';

import { useProgressOverlay } from './useProgressOverlay';

interface RetypePasscodeStepProps {
  kind: PasscodeKind;
  expectedPasscode: string;
  onBack: () => void;
  onCreated: (backupFile: BackupFile) => void;
}

export function RetypePasscodeStep({
  kind,
  expectedPasscode,
  onBack,
  onCreated,
}: RetypePasscodeStepProps): ReactNode {
  const { context } = useRuntime();
  const { overlay, runWithProgress } = useProgressOverlay(translateText('backup.progress'));

  async function submitPasscode(passcode: string, showError: (message: string) => void): Promise<void> {
    if (passcode !== expectedPasscode) return showError(translateText(`backup.${kind}.mismatch`));
    try {
      onCreated(await runWithProgress((onProgress) => createBackup(context, passcode, onProgress)));
    } catch (error) {
      await showWriteFailure(error, translateText('backup.failed', { returnObjects: true }));
    }
  }

  return (
    <>
      <StepHeading
        title={translateText(`backup.${kind}.retypeTitle`)}
        message={translateText('backup.retypeMessage')}
      />
      <PasscodeForm kind={kind} submitLabel={translateText('backup.create')} onSubmit={submitPasscode} />
      <Button variant="text" label={translateText(`backup.${kind}.goBack`)} onPress={onBack} />
      {overlay}
    </>
  );
}
