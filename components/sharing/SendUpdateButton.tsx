import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ContainerError } from '@/lib/core/crypto/containerError';
import type { ShareProfileDetail } from '@/lib/core/usecases/sharing/readShareProfile';
import { sendUpdate } from '@/lib/core/usecases/sharing/sendUpdate';
import { showWriteFailure } from '@/lib/hooks/showWriteFailure';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';

import { SharePasscodeDialog } from './SharePasscodeDialog';

/** Shows an unconfirmed passcode first, so that no update is sent that nobody can open. */
export function SendUpdateButton({ profile }: { profile: ShareProfileDetail }): ReactNode {
  const { context } = useRuntime();
  const [passcodeRequest, setPasscodeRequest] = useState<{ resolve: (isConfirmed: boolean) => void }>();

  async function requestPasscodeConfirmation(): Promise<boolean> {
    const isConfirmed = await new Promise<boolean>((resolve) => setPasscodeRequest({ resolve }));
    setPasscodeRequest(undefined);
    return isConfirmed;
  }

  async function confirmAndSend(): Promise<void> {
    if (profile.unconfirmedPasscode !== null && !(await requestPasscodeConfirmation())) return;
    try {
      await sendUpdate(context, profile.draft.id);
    } catch (error) {
      void showWriteFailure(error, {
        title: translateText('sharing.profile.sendFailed'),
        message: translateText(
          error instanceof ContainerError ? 'sharing.profile.tooLarge' : 'sharing.profile.sendFailedMessage',
        ),
      });
    }
  }

  return (
    <>
      <Button
        icon="share-outline"
        label={translateText('sharing.profile.send')}
        isDisabled={profile.sharedItems.length === 0}
        showsProgress={!passcodeRequest}
        onPress={confirmAndSend}
      />
      {passcodeRequest && <SharePasscodeDialog profile={profile} onClose={passcodeRequest.resolve} />}
    </>
  );
}
