import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { findUrgentProblem, type ReminderStatus } from '@/lib/core/domain/reminders/reminderStatus';
import { readAlarmToneInUse } from '@/lib/core/usecases/reminders/reminderCheck';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { useReminderStatus } from '@/lib/hooks/useReminderStatus';
import { translateText } from '@/lib/i18n';

import { RequirementBanner } from './RequirementBanner';
import { SynchronizationFailureBanner } from './SynchronizationFailureBanner';

/** A separate component, so that its query does not run after every Take while nothing is wrong. */
function UrgentProblemBanner({ status }: { status: ReminderStatus }): ReactNode {
  const problem = findUrgentProblem(status, useReadModel(readAlarmToneInUse) !== null);
  if (!problem) return null;
  return (
    <RequirementBanner title={translateText('reminders.problemTitle')} requirement={problem}>
      <Button
        variant="text"
        label={translateText('reminders.check.open')}
        onPress={() => router.navigate('/reminder-check')}
      />
    </RequirementBanner>
  );
}

/** Shows the most severe problem that can stop one of the user's reminders, if there is any. */
export function ReminderProblemBanner(): ReactNode {
  const { hasFailed, reminderStatus } = useReminderStatus();
  if (hasFailed) return <SynchronizationFailureBanner />;
  return findUrgentProblem(reminderStatus, true) ? <UrgentProblemBanner status={reminderStatus} /> : null;
}
