import { useCallback } from 'react';

import type { UseCase } from '@/lib/core/usecases/context';
import { translateText } from '@/lib/i18n';

import { showWriteFailure } from './showWriteFailure';
import { useRuntime } from './useAppContext';

export type CommandResult<Value> = { isSuccess: true; value: Value } | { isSuccess: false };

/**
 * Binds a writing use case to the runtime. A synchronous use case commits before the returned function
 * returns. When it throws, the user is told that nothing was saved and the result is not a success.
 */
export function useCommand<Arguments extends unknown[], Value>(
  command: UseCase<Arguments, Value>,
): (...commandArguments: Arguments) => Promise<CommandResult<Awaited<Value>>> {
  const { context } = useRuntime();
  return useCallback(
    async (...commandArguments) => {
      try {
        return { isSuccess: true, value: await command(context, ...commandArguments) };
      } catch (error) {
        void showWriteFailure(error, translateText('common.saveFailed', { returnObjects: true }));
        return { isSuccess: false };
      }
    },
    [command, context],
  );
}
