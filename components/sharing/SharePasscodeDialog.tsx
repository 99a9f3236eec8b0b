import type { ReactNode } from 'react';

import { PasscodeDisplay } from '@/components/passcode/PasscodeDisplay';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { ShareProfileDetail } from '@/lib/core/usecases/sharing/readShareProfile';
import { confirmPasscode } from '@/lib/core/usecases/sharing/shareProfiles';
import { useCommand } from '@/lib/hooks/useCommand';
import { translateText } from '@/lib/i18n';

interface SharePasscodeDialogProps {
  profile: ShareProfileDetail;
  onClose: (isConfirmed: boolean) => void;
}

/** A dismissed passcode stays unconfirmed, so it is shown again before the next update. */
export function SharePasscodeDialog({
  profile: { draft, unconfirmedPasscode },
  onClose,
}: SharePasscodeDialogProps): ReactNode {
  const runConfirmPasscode = useCommand(confirmPasscode);
  if (unconfirmedPasscode === null) return null;

  return (
    <Dialog
      title={translateText('sharing.passcode.title', { name: draft.followerLabel })}
      onDismiss={() => onClose(false)}
    >
      <PasscodeDisplay passcode={unconfirmedPasscode} />
      <AppText>{translateText('sharing.passcode.message')}</AppText>
      <AppText color="textSecondary">{translateText('backup.passcode.weakness')}</AppText>
      <Button
        label={translateText('backup.passcode.confirm')}
        onPress={async () => onClose((await runConfirmPasscode(draft.id)).isSuccess)}
      />
    </Dialog>
  );
}
