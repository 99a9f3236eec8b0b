import { type AlarmSystemState, createAlarmSystem } from '@/dev/fakes/reminders/alarmSystem';
import { ALLOWED_STATUS_BY_SYSTEM } from '@/dev/fakes/reminders/systemStatus';
import { createProfileStore } from '@/dev/web/profile';
import type { ReminderStatus } from '@/lib/core/domain/reminders/reminderStatus';
import { HOUR_MS } from '@/lib/core/domain/time/durations';

import { useLifecycleStore } from './appLifecycle';
import { browserClock } from './clock';

const usePersistedState = createProfileStore<Partial<AlarmSystemState>>('alarmSystem', {
  status: { ...ALLOWED_STATUS_BY_SYSTEM.Android, notifications: 'requestable' },
});

export const browserAlarmSystem = createAlarmSystem(browserClock);
const { store, deliverDueReminders } = browserAlarmSystem;

/** Stores no text. The app publishes its plan at each launch, which restores the displayed notifications. */
function persistState({
  status,
  queuedActions,
  executedAt,
  displayedNotifications,
  ringingAlarm,
}: AlarmSystemState): void {
  usePersistedState.setState({
    status,
    queuedActions,
    executedAt,
    ringingAlarm,
    displayedNotifications: displayedNotifications.map((notification) => ({
      ...notification,
      title: '',
      body: '',
    })),
  });
}

let executionTimer: ReturnType<typeof setTimeout> | undefined;

function scheduleExecution({ pendingNotifications, ringingAlarm }: AlarmSystemState): void {
  const nextInstant = Math.min(pendingNotifications[0]?.fireAt ?? Infinity, ringingAlarm?.stopAt ?? Infinity);
  clearTimeout(executionTimer);
  // The upper bound keeps the delay within the 32 bits that setTimeout accepts.
  executionTimer = setTimeout(deliverDueReminders, Math.min(nextInstant - browserClock.getTime(), HOUR_MS));
}

store.setState(usePersistedState.getState());
store.subscribe(persistState);
store.subscribe(scheduleExecution);

/** On a phone the user then returns to the app, so the app's current lifecycle state is emitted again. */
export function changeSystemSettings(status: ReminderStatus): void {
  store.setState({ status, openedSetting: null });
  useLifecycleStore.setState(({ state }) => ({ state }));
}
