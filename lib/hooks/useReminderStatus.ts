import { useSyncExternalStore } from 'react';

import { canRingAlarms } from '@/lib/core/domain/reminders/reminderStatus';
import type { SynchronizationState } from '@/lib/runtime/synchronizer';

import { useRuntime } from './useAppContext';

/** The status is read before the first paint, on resume and each minute. */
export function useReminderStatus(): SynchronizationState {
  const { synchronizer } = useRuntime();
  return useSyncExternalStore(synchronizer.subscribe, synchronizer.getState);
}

export function useCanRingAlarms(): boolean {
  return canRingAlarms(useReminderStatus().reminderStatus);
}
