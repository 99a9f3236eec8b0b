import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { navigateBack } from './navigateBack';
import { confirmDiscard, dismissScreenPrompts } from './prompts';
import { useHasUnsavedChanges, useUnsavedChanges } from './useUnsavedChanges';

interface FormExit {
  /** Closes the form without confirmation, at most once. `navigate` defaults to `navigateBack`. */
  exitForm: (navigate?: () => void) => void;
  /** The form stays mounted during its exit transition, and a keyboard or screen reader can still submit it. */
  hasExited: () => boolean;
}

/** While the form or one of its dialogs is dirty, asks for confirmation before anything but `exitForm` closes the screen. */
export function useFormExit(isDirty: boolean, confirmExit = confirmDiscard): FormExit {
  const navigation = useNavigation();
  const hasExitedRef = useRef(false);

  useUnsavedChanges(isDirty);
  usePreventRemove(useHasUnsavedChanges(), async ({ data }) => {
    // A link can arrive while a prompt is open.
    dismissScreenPrompts();
    if (hasExitedRef.current || (await confirmExit())) navigation.dispatch(data.action);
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
