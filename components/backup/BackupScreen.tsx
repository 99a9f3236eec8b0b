import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';

import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { generatePasscode } from '@/lib/core/crypto/passcode';
import type { PasscodeKind } from '@/lib/core/crypto/passcodeForm';
import type { BackupFile } from '@/lib/core/usecases/backup/createBackup';
import { useServices } from '@/lib/hooks/useAppContext';
import { useHasUnsavedChanges } from '@/lib/hooks/useUnsavedChanges';
import { translateText } from '@/lib/i18n';

import { ChoosePasscodeStep } from './ChoosePasscodeStep';
import { RetypePasscodeStep } from './RetypePasscodeStep';
import { ShareBackupStep } from './ShareBackupStep';

export function BackupScreen(): ReactNode {
  const { crypto } = useServices();
  const [generatedPasscode] = useState(() => generatePasscode(crypto));
  const [kind, setKind] = useState<PasscodeKind>('passcode');
  const [chosenPasscode, setChosenPasscode] = useState<string | null>(null);
  const [backupFile, setBackupFile] = useState<BackupFile | null>(null);

  // The key makes each step start scrolled to the top.
  const stepName = backupFile ? 'share' : chosenPasscode === null ? 'choose' : 'retype';
  const clearChosenPasscode = (): void => setChosenPasscode(null);
  // `PasscodeForm` handles Back while it holds a typed passphrase.
  const hasUnsavedChanges = useHasUnsavedChanges();
  // Reopening the screen would generate another passcode than the one that the user has written down.
  usePreventRemove(stepName === 'retype' && !hasUnsavedChanges, clearChosenPasscode);

  return (
    <ScreenContainer key={stepName} title={translateText('backup.title')}>
      {backupFile ? (
        <ShareBackupStep backupFile={backupFile} />
      ) : chosenPasscode === null ? (
        <ChoosePasscodeStep
          kind={kind}
          generatedPasscode={generatedPasscode}
          onKindChange={setKind}
          onChoose={setChosenPasscode}
        />
      ) : (
        <RetypePasscodeStep
          kind={kind}
          expectedPasscode={chosenPasscode}
          onBack={clearChosenPasscode}
          onCreated={setBackupFile}
        />
      )}
    </ScreenContainer>
  );
}
