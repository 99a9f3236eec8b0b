import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { translateText } from '@/lib/i18n';

import { requestConfirmation } from './prompts';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: translateText('common.discard.title'),
    message: translateText('common.discard.message'),
    confirmLabel: translateText('common.discard.confirm'),
    cancelLabel: translateText('common.discard.cancel'),
    isDestructive: true,
  });
}

/** Asks before a screen with unsaved input is closed. Call `allowExit` after a save, before navigating. */
export function useDiscardConfirmation(isDirty: boolean): { allowExit: () => void } {
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isExitAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    allowExit() {
      isExitAllowed.current = true;
    },
  };
}
