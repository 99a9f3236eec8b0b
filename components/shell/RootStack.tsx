import { Stack, useSitemap } from 'expo-router';
import { type ReactNode, use, useEffect } from 'react';

import type { AccessLevel } from '@/lib/core/usecases/subscription/readAccessLevel';
import { dismissScreenPrompts } from '@/lib/hooks/prompts';
import { TapGuardContext } from '@/lib/hooks/tapGuardContext';
import { useColors } from '@/lib/theme/useColors';

import { useAccessLevel } from './useAccessLevel';

/** The only routes that exist below full access. Any other link opens the first route of the level. */
const ROUTES_BY_LEVEL = {
  disclaimer: ['onboarding/index', 'onboarding/disclaimer', 'legal/terms', 'legal/privacy'],
  setup: ['onboarding/reminders', 'onboarding/lock'],
  paywall: ['paywall', 'legal/terms', 'legal/privacy', 'settings/export', 'settings/backup'],
};

function listAllowedRoutes(accessLevel: AccessLevel, routeNames: string[]): string[] {
  if (accessLevel !== 'full') return [...ROUTES_BY_LEVEL[accessLevel], 'home'];
  const appRouteNames = routeNames.filter((name) => name !== 'paywall' && !name.startsWith('onboarding/'));
  return [...new Set(['(tabs)', ...appRouteNames])];
}

function renderScreen(name: string): ReactNode {
  return <Stack.Screen key={name} name={name} />;
}

/** Takes the routes from the sitemap, so a new file in `app/` needs a subscription unless it is listed above. */
export function RootStack(): ReactNode {
  const routeNames = (useSitemap()?.children ?? []).map(({ filename }) =>
    filename.replace(/(\/_layout)?\.tsx$/, ''),
  );
  const { blockLastArea } = use(TapGuardContext);
  const accessLevel = useAccessLevel();
  const allowedRouteNames = listAllowedRoutes(accessLevel, routeNames);
  // The store can change `accessLevel`, and with it the screen, while a prompt is open.
  useEffect(() => dismissScreenPrompts, [accessLevel]);

  function handleScreenChange(): void {
    blockLastArea();
    // A link can close the screen that opened a prompt.
    dismissScreenPrompts();
  }

  return (
    <Stack
      screenListeners={{ focus: handleScreenChange }}
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useColors().background } }}
    >
      {allowedRouteNames.map(renderScreen)}
      <Stack.Protected guard={false}>
        {routeNames.filter((name) => !allowedRouteNames.includes(name)).map(renderScreen)}
      </Stack.Protected>
    </Stack>
  );
}
