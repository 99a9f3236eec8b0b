import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { AppServices } from '@/lib/core/services/appServices';
import { ColorsProvider } from '@/lib/theme/ColorsProvider';

import { PlatformViewsContext, ServicesContext } from './contexts';
import type { PlatformViews } from './platformViews';

const routeModules = require.context('../../app', true, /\.tsx$/);

export function registerApp(services: AppServices, platformViews: PlatformViews): void {
  void preventAutoHideAsync();

  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <PlatformViewsContext value={platformViews}>
          <ColorsProvider>
            <ExpoRoot context={routeModules} />
          </ColorsProvider>
        </PlatformViewsContext>
      </ServicesContext>
    );
  }
  registerRootComponent(App);
}
