import { updateSettings } from '@/lib/core/db/settings';
import type { UseCaseContext } from '@/lib/core/usecases/context';

export function acceptDisclaimer({ database, runTransaction, services }: UseCaseContext): void {
  runTransaction(() => updateSettings(database, { disclaimerAcceptedAt: services.clock.getTime() }));
}

export function completeOnboarding({ database, runTransaction, services }: UseCaseContext): void {
  runTransaction(() => updateSettings(database, { onboardingCompletedAt: services.clock.getTime() }));
}
