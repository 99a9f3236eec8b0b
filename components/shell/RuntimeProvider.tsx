import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useCallback, useEffect, useState } from 'react';

import { CorruptionBoundary } from '@/components/recovery/CorruptionBoundary';
import { RecoveryScreen } from '@/components/recovery/RecoveryScreen';
import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import { getStorageErrorCode, type StorageErrorCode } from '@/lib/core/db/storageError';
import { useServices } from '@/lib/hooks/useAppContext';
import { type RestartRuntime, RestartRuntimeContext } from '@/lib/hooks/useRestartRuntime';
import { RuntimeContext } from '@/lib/runtime/contexts';
import { type Runtime, runWhileStopped, startRuntime } from '@/lib/runtime/startRuntime';
import { FONT_ASSETS } from '@/lib/theme/fontAssets';

type RuntimeState =
  | { status: 'starting'; onScreensUnmounted?: () => void }
  | { status: 'running'; runtime: Runtime }
  | { status: 'failed'; errorCode: StorageErrorCode };

/** Keeps the splash screen up until the fonts are loaded and the database is open, or cannot be opened. */
export function RuntimeProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [state, setState] = useState<RuntimeState>({ status: 'starting' });
  const isReady = state.status !== 'starting' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (state.status !== 'starting') return;
    state.onScreensUnmounted?.();
    startRuntime(services).then(
      (runtime) => setState({ status: 'running', runtime }),
      (error: unknown) => setState({ status: 'failed', errorCode: getStorageErrorCode(error) }),
    );
  }, [services, state]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  const restartRuntime = useCallback<RestartRuntime>(
    (changeStorage) =>
      new Promise((resolve) => {
        setState({
          status: 'starting',
          onScreensUnmounted: () => resolve(runWhileStopped(services, changeStorage)),
        });
      }),
    [services],
  );

  if (!isReady) return <LoadingIndicator />;
  return (
    <RestartRuntimeContext value={restartRuntime}>
      {state.status === 'failed' ? (
        <RecoveryScreen errorCode={state.errorCode} />
      ) : (
        <CorruptionBoundary>
          <RuntimeContext value={state.runtime}>{children}</RuntimeContext>
        </CorruptionBoundary>
      )}
    </RestartRuntimeContext>
  );
}
