import { type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { useHardwareBackPress } from '@/lib/hooks/useHardwareBackPress';
import { translateText } from '@/lib/i18n';

export function LockScreen({ onUnlock }: { onUnlock: () => unknown }): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  // Back must not reach the hidden screens.
  useHardwareBackPress(() => BackHandler.exitApp());

  return (
    <ScreenContainer isRoot footer={<Button label={translateText('lock.unlock')} onPress={onUnlock} />}>
      <EmptyState
        icon="lock-closed-outline"
        title={translateText('lock.title')}
        message={translateText('lock.message')}
      />
    </ScreenContainer>
  );
}
