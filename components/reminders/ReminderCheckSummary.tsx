import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { listReminderProblems } from '@/lib/core/domain/reminders/reminderStatus';
import { useReminderStatus } from '@/lib/hooks/useReminderStatus';
import { translateText } from '@/lib/i18n';

import { RequirementBanner } from './RequirementBanner';
import { SynchronizationFailureBanner } from './SynchronizationFailureBanner';

export function ReminderCheckSummary(): ReactNode {
  const { hasFailed, reminderStatus } = useReminderStatus();
  const problems = listReminderProblems(reminderStatus);

  if (hasFailed) return <SynchronizationFailureBanner />;
  if (problems[0]) {
    const title = translateText('reminders.check.problemCount', { count: problems.length });
    return <RequirementBanner title={title} requirement={problems[0]} />;
  }
  if (reminderStatus.systemAlarms === 'unsupported') {
    return (
      <Banner
        title={translateText('reminders.cannotRing.title')}
        message={translateText('reminders.cannotRing.message')}
      />
    );
  }
  return <Banner variant="success" title={translateText('reminders.check.noProblems')} />;
}
