import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppLockGate } from '@/components/lock/AppLockGate';
import { RootStack } from '@/components/shell/RootStack';
import { RuntimeProvider } from '@/components/shell/RuntimeProvider';
import { OverlayHost } from '@/components/ui/Overlay';
import { PromptHost } from '@/components/ui/PromptHost';
import { TapGuardProvider } from '@/components/ui/TapGuardProvider';
import { useColors } from '@/lib/theme/useColors';

export { RenderErrorScreen as ErrorBoundary } from '@/components/shell/RenderErrorScreen';

/** Puts the tabs below a screen that a link opens, so that Back stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView role="main" style={{ flex: 1, backgroundColor: useColors().background }}>
      <StatusBar style="auto" />
      <TapGuardProvider>
        <RuntimeProvider>
          <AppLockGate>
            <OverlayHost>
              <RootStack />
              <PromptHost />
            </OverlayHost>
          </AppLockGate>
        </RuntimeProvider>
      </TapGuardProvider>
    </GestureHandlerRootView>
  );
}
