import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { navigateBack } from './navigateBack';
import { confirmDiscard } from './prompts';

interface FormExit {
  /** Closes the form without confirmation, at most once. `navigate` defaults to `navigateBack`. */
  exitForm: (navigate?: () => void) => void;
  /** The form stays mounted during its exit transition, and a keyboard or screen reader can still submit it. */
  hasExited: () => boolean;
}

/** While `isDirty`, asks for confirmation before anything but `exitForm` closes the screen. */
export function useFormExit(isDirty: boolean): FormExit {
  const navigation = useNavigation();
  const hasExitedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (hasExitedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    exitForm(navigate = navigateBack) {
      if (hasExitedRef.current) return;
      hasExitedRef.current = true;
      navigate();
    },
    hasExited: () => hasExitedRef.current,
  };
}
