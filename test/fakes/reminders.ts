import { createAlarmSystem, findRingingNotification } from '@/dev/fakes/reminders/alarmSystem';
import { createReminderServices } from '@/dev/fakes/reminders/reminderServices';
import type { ReminderStatus } from '@/lib/core/domain/reminders/reminderStatus';
import type { Reminders } from '@/lib/core/services/reminders';

import type { createFakeClock } from './clock';

function recordCalls(reminders: Reminders, calls: string[]) {
  return Object.fromEntries(
    Object.entries(reminders).map(([methodName, method]) => [
      methodName,
      (...methodArguments: unknown[]) => {
        calls.push(methodName);
        return method(...methodArguments);
      },
    ]),
  ) as unknown as Reminders;
}

/** Like the native module, the fake keeps its plan and its queue while the app is not running. */
export function createFakeReminderServices(clock: ReturnType<typeof createFakeClock>) {
  const alarmSystem = createAlarmSystem(clock);
  const { store, deliverDueReminders, queueAction, stopRinging, dismissNotification } = alarmSystem;
  const { doseActionQueue, reminders, widgetPublisher } = createReminderServices(alarmSystem);
  const calls: string[] = [];

  return {
    doseActionQueue,
    widgetPublisher,
    reminders: {
      ...recordCalls(reminders, calls),
      /** The names of the `Reminders` methods called so far. */
      calls,
      /** Has the stored `plan`, `pendingNotifications`, `displayedNotifications` and `queuedActions`. */
      getState: store.getState,
      getRingingAlarm: () => findRingingNotification(store.getState()),
      setStatus: (status: ReminderStatus) => store.setState({ status }),
      deliverDueReminders,
      /** Advances the clock to the next pending reminder and delivers it. */
      fireNextReminder() {
        const [nextNotification] = store.getState().pendingNotifications;
        if (!nextNotification) throw new Error('pendingNotifications is empty');
        clock.setTime(nextNotification.fireAt);
        const [deliveredNotification] = deliverDueReminders();
        if (!deliveredNotification) throw new Error(`Nothing was delivered at ${nextNotification.fireAt}`);
        return deliveredNotification;
      },
      queueAction,
      stopRinging,
      dismissNotification,
    },
  };
}
