import { createContext, type ReactNode, useEffect, useMemo, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { InertView } from '@/components/ui/InertView';
import { type AppLock, createAppLock } from '@/lib/core/usecases/lock/appLock';
import { readSettings } from '@/lib/core/usecases/settings/settings';
import { useRuntime, useServices } from '@/lib/hooks/useAppContext';
import { useReadModel } from '@/lib/hooks/useReadModel';

import { LockScreen } from './LockScreen';

export const AppLockContext = createContext<AppLock | null>(null);

function useAppSwitcherProtection(): void {
  const { appSwitcherProtection } = useServices();
  const { lockEnabled } = useReadModel(readSettings);

  useEffect(() => {
    if (!lockEnabled) return;
    void appSwitcherProtection.setEnabled(true);
    // This rejects when Android has destroyed the activity, which leaves no window to reset.
    return () => void appSwitcherProtection.setEnabled(false).catch(() => undefined);
  }, [appSwitcherProtection, lockEnabled]);
}

/** Hides every route and dialog while the app is locked. They stay mounted, so a half-filled form survives. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const { context } = useRuntime();
  const appLock = useMemo(() => createAppLock(context), [context]);
  const state = useSyncExternalStore(appLock.subscribe, appLock.getState);
  const isHidden = state !== 'unlocked';

  useEffect(() => appLock.observeLifecycle(), [appLock]);
  useAppSwitcherProtection();

  return (
    <AppLockContext value={appLock}>
      <InertView isInert={isHidden} style={[styles.content, isHidden && styles.hiddenContent]}>
        {children}
      </InertView>
      {state === 'locked' && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen onUnlock={appLock.authenticateUser} />
        </View>
      )}
    </AppLockContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: none` would remove the native views, and with them the scroll offsets.
  hiddenContent: { opacity: 0 },
});
