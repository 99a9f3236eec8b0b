import { type ReactNode, useState } from 'react';

import { RestoreScreen } from '@/components/backup/RestoreScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OverlayHost } from '@/components/ui/Overlay';
import { PromptHost } from '@/components/ui/PromptHost';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import type { StorageErrorCode } from '@/lib/core/db/storageError';
import { confirmDiscard } from '@/lib/hooks/prompts';
import { useDeleteAllData } from '@/lib/hooks/useDeleteAllData';
import { useHardwareBackPress } from '@/lib/hooks/useHardwareBackPress';
import { useRestartRuntime } from '@/lib/hooks/useRestartRuntime';
import { useHasUnsavedChanges } from '@/lib/hooks/useUnsavedChanges';
import { translateText } from '@/lib/i18n';

/** Without a navigator, `useFormExit` receives no Back, and Android's Back would close the app. */
function RecoveryRestoreScreen({ onBack }: { onBack: () => void }): ReactNode {
  const hasUnsavedChanges = useHasUnsavedChanges();

  async function handleBack(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onBack();
  }

  useHardwareBackPress(handleBack);
  return <RestoreScreen database={null} onBack={handleBack} />;
}

/** Replaces the whole app, navigator included, while the database cannot be opened. */
export function RecoveryScreen({ errorCode }: { errorCode: StorageErrorCode }): ReactNode {
  const restartRuntime = useRestartRuntime();
  const deleteAllData = useDeleteAllData();
  const [isRestoring, setIsRestoring] = useState(false);
  const text = translateText('storage.recovery', { returnObjects: true });

  return (
    <OverlayHost>
      {isRestoring ? (
        <RecoveryRestoreScreen onBack={() => setIsRestoring(false)} />
      ) : (
        <ScreenContainer isRoot>
          <EmptyState
            icon="key-outline"
            title={text.title}
            message={`${text.causes[errorCode]}\n\n${text.unchanged}`}
          >
            <Button label={translateText('common.tryAgain')} onPress={() => restartRuntime()} />
            <Button
              variant="secondary"
              label={translateText('restore.title')}
              onPress={() => setIsRestoring(true)}
            />
            <Button variant="destructive" label={text.startFresh} onPress={deleteAllData} />
          </EmptyState>
          <Banner {...text.reminders} />
        </ScreenContainer>
      )}
      <PromptHost />
    </OverlayHost>
  );
}
