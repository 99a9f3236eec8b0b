import { router, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';

import { PasscodeForm } from '@/components/passcode/PasscodeForm';
import { StepHeading } from '@/components/ui/StepHeading';
import { ContainerError } from '@/lib/core/crypto/containerError';
import type { Bytes } from '@/lib/core/domain/bytes';
import { importPackage, openPackage } from '@/lib/core/usecases/sharing/importPackage';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';

import { requestImportDecision } from './requestImportDecision';
import { showPackageFailure } from './showPackageFailure';

interface UnlockPackageStepProps {
  fileBytes: Bytes;
  /** The file is invalid, or the user declined to import it. */
  onDiscardFile: () => void;
}

export function UnlockPackageStep({ fileBytes, onDiscardFile }: UnlockPackageStepProps): ReactNode {
  const { context } = useRuntime();
  const navigation = useNavigation();

  async function submitPasscode(passcode: string, showError: (message: string) => void): Promise<void> {
    try {
      const sharePackage = await openPackage(context.services.crypto, fileBytes, passcode);
      // Leaving the screen during key derivation cancels the import.
      if (!navigation.isFocused()) return;
      const replacedPersonId = await requestImportDecision(context, sharePackage);
      if (replacedPersonId === null) return onDiscardFile();
      importPackage(context, sharePackage, replacedPersonId);
      // Returns to the person's screen if it opened this one, and replaces this one otherwise.
      router.dismissTo(`/sharing/people/${sharePackage.profileId}`);
    } catch (error) {
      if (error instanceof ContainerError) {
        if (error.code === 'wrongPasscode')
          return showError(translateText('sharing.follow.errors.wrongPasscode'));
        onDiscardFile();
      }
      await showPackageFailure(error);
    }
  }

  return (
    <>
      <StepHeading
        title={translateText('sharing.follow.unlockTitle')}
        message={translateText('sharing.follow.unlockMessage')}
      />
      <PasscodeForm
        kind="passcode"
        submitLabel={translateText('sharing.follow.open')}
        showsProgress
        onSubmit={submitPasscode}
      />
    </>
  );
}
