import { useRef } from 'react';

import { navigateBack } from './navigateBack';
import type { CommandResult } from './useCommand';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/** Guards unsaved input, and returns a function that closes the form after a successful command. */
export function useFormExit(
  isDirty: boolean,
): (result: CommandResult<unknown>, navigate?: () => void) => void {
  const { allowExit } = useDiscardConfirmation(isDirty);
  // The form still receives taps during its exit transition, and a second Back would close the screen below.
  const hasExited = useRef(false);

  return ({ isSuccess }, navigate = navigateBack) => {
    if (!isSuccess || hasExited.current) return;
    hasExited.current = true;
    allowExit();
    navigate();
  };
}
