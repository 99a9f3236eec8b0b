import { useCallback } from 'react';

import type { UseCase } from '@/lib/core/usecases/context';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { useCommand } from '@/lib/hooks/useCommand';

/** Binds a command from `rowCommands`. It commits and its result is painted before any read model runs again. */
export function useRowCommand<Arguments extends unknown[]>(
  command: UseCase<Arguments, void>,
): (...commandArguments: Arguments) => void {
  const { revisionCounter } = useRuntime();
  const runCommand = useCommand(command);
  return useCallback(
    (...commandArguments) => revisionCounter.deferIncrement(() => void runCommand(...commandArguments)),
    [revisionCounter, runCommand],
  );
}
