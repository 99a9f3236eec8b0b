import { type ReactNode, useState } from 'react';

import { showPackageFailure } from '@/components/sharing/showPackageFailure';
import { UnlockPackageStep } from '@/components/sharing/UnlockPackageStep';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import type { Bytes } from '@/lib/core/domain/bytes';
import { pickContainerFile } from '@/lib/core/usecases/storage/pickContainerFile';
import { useServices } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';

export default function FollowScreen(): ReactNode {
  const services = useServices();
  const [fileBytes, setFileBytes] = useState<Bytes | null>(null);
  const discardFile = (): void => setFileBytes(null);

  async function pickPackage(): Promise<void> {
    try {
      setFileBytes(await pickContainerFile(services, 'sharePackage'));
    } catch (error) {
      void showPackageFailure(error);
    }
  }

  return (
    <ScreenContainer title={translateText('sharing.follow.title')}>
      {fileBytes ? (
        <>
          <UnlockPackageStep fileBytes={fileBytes} onDiscardFile={discardFile} />
          <Button variant="text" label={translateText('restore.pickAnother')} onPress={discardFile} />
        </>
      ) : (
        <EmptyState
          icon="folder-open-outline"
          title={translateText('sharing.follow.pickTitle')}
          message={translateText('sharing.follow.pickMessage')}
        >
          <Button label={translateText('restore.pick.action')} showsProgress onPress={pickPackage} />
        </EmptyState>
      )}
    </ScreenContainer>
  );
}
