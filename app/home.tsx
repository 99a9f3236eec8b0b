import { type Href, Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { type AccessLevel, readAccessLevel } from '@/lib/core/usecases/subscription/readAccessLevel';
import { useReadModel } from '@/lib/hooks/useReadModel';

const HOME_BY_LEVEL: Record<AccessLevel, Href> = {
  disclaimer: '/onboarding',
  setup: '/onboarding/reminders',
  paywall: '/paywall',
  full: '/',
};

/** The router ignores navigation to a protected route, so `/` is not a destination that always works. */
export default function HomeRedirect(): ReactNode {
  return <Redirect href={HOME_BY_LEVEL[useReadModel(readAccessLevel)]} />;
}
