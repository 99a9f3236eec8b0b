import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '@/lib/hooks/useAppContext';
import { RuntimeContext } from '@/lib/runtime/contexts';
import { type Runtime, startRuntime } from '@/lib/runtime/startRuntime';
import { FONT_ASSETS } from '@/lib/theme/fontAssets';

type StartResult = { runtime: Runtime } | { error: unknown };

/** Keeps the splash screen up until the fonts are loaded and the database is open. */
export function RuntimeProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [startResult, setStartResult] = useState<StartResult | null>(null);
  const isReady = startResult !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    startRuntime(services).then(
      (runtime) => setStartResult({ runtime }),
      (error: unknown) => setStartResult({ error }),
    );
  }, [services]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if ('error' in startResult) throw startResult.error;
  return <RuntimeContext value={startResult.runtime}>{children}</RuntimeContext>;
}
