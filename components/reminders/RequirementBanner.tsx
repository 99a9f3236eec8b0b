import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { ReminderRequirement } from '@/lib/core/domain/reminders/reminderStatus';
import { useReminderStatus } from '@/lib/hooks/useReminderStatus';
import { translateText } from '@/lib/i18n';

import { useProblemResolver } from './useProblemResolver';

interface RequirementBannerProps {
  title: string;
  requirement: ReminderRequirement;
  children?: ReactNode;
}

export function RequirementBanner({ title, requirement, children }: RequirementBannerProps): ReactNode {
  const isRequestable = useReminderStatus().reminderStatus[requirement] === 'requestable';
  const resolveProblem = useProblemResolver();

  return (
    <Banner title={title} message={translateText(`reminders.requirements.${requirement}.problem`)}>
      <Button
        label={translateText(
          isRequestable ? 'reminders.permission.allow' : `reminders.requirements.${requirement}.action`,
        )}
        onPress={() => resolveProblem(requirement)}
      />
      {children}
    </Banner>
  );
}
