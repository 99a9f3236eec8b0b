import { NavigationContext } from 'expo-router/react-navigation';
import isEqual from 'fast-deep-equal';
import { use, useCallback, useMemo, useSyncExternalStore } from 'react';

import type { UseCase } from '@/lib/core/usecases/context';

import { useRuntime } from './useAppContext';

type Primitive = string | number | boolean | null | undefined;

/** Caches the result of `read` per revision, and keeps its identity while it is deeply equal. */
function createCachedReader<Result>(
  read: () => Result,
  getRevision: () => number,
  isVisible: () => boolean,
): () => Result {
  let cache: { revision: number; result: Result } | undefined;
  return () => {
    const revision = getRevision();
    if (!cache || (cache.revision !== revision && isVisible())) {
      const result = read();
      cache = { revision, result: cache && isEqual(cache.result, result) ? cache.result : result };
    }
    return cache.result;
  };
}

/**
 * Returns the result of `readModel` and runs it again after each commit or clock tick. The component renders
 * only when the result differs, and a hidden screen does no work until it is focused.
 * `readModel` must be a module-level function that returns plain data (no Map or Set).
 */
export function useReadModel<Arguments extends Primitive[], Result>(
  readModel: UseCase<Arguments, Result>,
  ...readArguments: Arguments
): Result {
  const { context, revisionCounter } = useRuntime();
  const navigation = use(NavigationContext);
  const argumentsKey = JSON.stringify(readArguments);

  const readResult = useMemo(
    () =>
      createCachedReader(
        () => readModel(context, ...readArguments),
        revisionCounter.getRevision,
        () => navigation?.isFocused() ?? true,
      ),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- argumentsKey compares readArguments by value.
    [readModel, context, revisionCounter, navigation, argumentsKey],
  );

  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = [revisionCounter.subscribe(onChange), navigation?.addListener('focus', onChange)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
    },
    [revisionCounter, navigation],
  );

  return useSyncExternalStore(subscribe, readResult);
}
