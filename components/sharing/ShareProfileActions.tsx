import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { ShareProfileDetail } from '@/lib/core/usecases/sharing/readShareProfile';
import { removeShareProfile, renewPasscode } from '@/lib/core/usecases/sharing/shareProfiles';
import { requestConfirmation } from '@/lib/hooks/prompts';
import { useCommand } from '@/lib/hooks/useCommand';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import { SharePasscodeDialog } from './SharePasscodeDialog';

export function ShareProfileActions({ profile }: { profile: ShareProfileDetail }): ReactNode {
  const { id: profileId, followerLabel } = profile.draft;
  const [isPasscodeVisible, setIsPasscodeVisible] = useState(false);
  const runRenewPasscode = useCommand(renewPasscode);
  const runRemoveShareProfile = useCommand(removeShareProfile);

  async function confirmRenewal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translateText('sharing.passcode.renewTitle'),
      message: translateText('sharing.passcode.renewMessage'),
      confirmLabel: translateText('sharing.passcode.renewConfirm'),
    });
    if (isConfirmed) setIsPasscodeVisible((await runRenewPasscode(profileId)).isSuccess);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translateText('sharing.profile.deleteTitle', { name: followerLabel }),
      message: translateText('sharing.profile.deleteMessage'),
      confirmLabel: translateText('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await runRemoveShareProfile(profileId)).isSuccess) router.dismissTo('/sharing');
  }

  return (
    <View style={{ gap: SPACING.sm }}>
      <Button variant="secondary" label={translateText('sharing.passcode.renew')} onPress={confirmRenewal} />
      <Button
        variant="destructive"
        label={translateText('sharing.profile.delete')}
        onPress={confirmDeletion}
      />
      {isPasscodeVisible && (
        <SharePasscodeDialog profile={profile} onClose={() => setIsPasscodeVisible(false)} />
      )}
    </View>
  );
}
