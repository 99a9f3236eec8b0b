import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { OnboardingStep } from '@/components/onboarding/OnboardingStep';
import { ReminderPermissionRequest } from '@/components/reminders/ReminderPermissionRequest';
import { translateText } from '@/lib/i18n';

export default function ReminderPermissionScreen(): ReactNode {
  return (
    <OnboardingStep
      isRoot
      stepNumber={2}
      icon="notifications-outline"
      {...translateText('onboarding.reminders', { returnObjects: true })}
    >
      <ReminderPermissionRequest onDone={() => router.navigate('/onboarding/lock')} />
    </OnboardingStep>
  );
}
