import { selectSettings } from '@/lib/core/db/settings';
import { hasAccess } from '@/lib/core/domain/subscription/entitlement';
import type { UseCaseContext } from '@/lib/core/usecases/context';

import { readSubscriptionStatus } from './entitlementState';

/** The levels in the order that a new user passes through them. */
export type AccessLevel = 'disclaimer' | 'setup' | 'paywall' | 'full';

export function readAccessLevel(context: UseCaseContext): AccessLevel {
  const { disclaimerAcceptedAt, onboardingCompletedAt } = selectSettings(context.database);
  if (disclaimerAcceptedAt === null) return 'disclaimer';
  if (onboardingCompletedAt === null) return 'setup';
  return hasAccess(readSubscriptionStatus(context)) ? 'full' : 'paywall';
}
