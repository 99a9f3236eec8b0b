import type { ReactNode } from 'react';

import { OnboardingStep } from '@/components/onboarding/OnboardingStep';
import { PrivacySwitches } from '@/components/settings/PrivacySwitches';
import { Button } from '@/components/ui/Button';
import { completeOnboarding } from '@/lib/core/usecases/onboarding/onboarding';
import { useCommand } from '@/lib/hooks/useCommand';
import { translateText } from '@/lib/i18n';

export default function AppLockOfferScreen(): ReactNode {
  const runCompleteOnboarding = useCommand(completeOnboarding);
  return (
    <OnboardingStep
      stepNumber={3}
      icon="lock-closed-outline"
      {...translateText('onboarding.lock', { returnObjects: true })}
      footer={<Button label={translateText('common.continue')} onPress={runCompleteOnboarding} />}
    >
      <PrivacySwitches />
    </OnboardingStep>
  );
}
