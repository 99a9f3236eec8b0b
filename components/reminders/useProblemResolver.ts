import type { ReminderRequirement } from '@/lib/core/domain/reminders/reminderStatus';
import { useRuntime } from '@/lib/hooks/useAppContext';

import { showSettingsFailure } from './showSettingsFailure';

/** Returns a function that shows the system prompt for a requirement if there is one, or else opens its setting. */
export function useProblemResolver(): (requirement: ReminderRequirement) => Promise<void> {
  const { context, synchronizer } = useRuntime();
  const { reminders } = context.services;

  return (requirement) =>
    (synchronizer.getState().reminderStatus[requirement] === 'requestable'
      ? reminders.requestPermissions().then(synchronizer.synchronize)
      : reminders.openSettings(requirement)
    ).catch(showSettingsFailure);
}
