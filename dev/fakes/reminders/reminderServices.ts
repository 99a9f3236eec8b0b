import type { ReminderRequirement, RequirementState } from '@/lib/core/domain/reminders/reminderStatus';
import type { AppServices } from '@/lib/core/services/appServices';
import { createDeviceDoseActionQueue } from '@/lib/device/doseActionQueue';
import { createDeviceReminders, type NotificationPermissions } from '@/lib/device/reminders';
import { createDeviceWidgetPublisher } from '@/lib/device/widgetPublisher';
import type { DoseAlarmsModule } from '@/modules/dose-alarms';

import { type AlarmSystem, CLEARED_STATE } from './alarmSystem';

function setRequirementState(
  { store }: AlarmSystem,
  requirement: ReminderRequirement,
  state: RequirementState,
): void {
  store.setState(({ status }) => ({ status: { ...status, [requirement]: state } }));
}

function createDoseAlarmsModule(alarmSystem: AlarmSystem): DoseAlarmsModule {
  const { store, actionEvents, deliverDueReminders } = alarmSystem;
  return {
    async setPlan(scheduleJson, doseTextsJson) {
      store.setState({ plan: { schedule: JSON.parse(scheduleJson), doseTexts: JSON.parse(doseTextsJson) } });
      deliverDueReminders();
    },
    setWidgetSnapshot: async (snapshotJson) => store.setState({ widgetSnapshot: JSON.parse(snapshotJson) }),
    listQueuedActions: async () => store.getState().queuedActions.map((action) => JSON.stringify(action)),
    async acknowledgeActions(actionIds) {
      store.setState(({ queuedActions }) => ({
        queuedActions: queuedActions.filter(({ id }) => !actionIds.includes(id)),
      }));
      deliverDueReminders();
    },
    clearAll: async () => store.setState(CLEARED_STATE),
    async getStatus() {
      const { status } = store.getState();
      return { ...status, notifications: status.notifications === 'allowed' ? 'allowed' : 'blocked' };
    },
    requestAlarmAuthorization: async () => setRequirementState(alarmSystem, 'systemAlarms', 'allowed'),
    openSettings: async (requirement) => store.setState({ openedSetting: requirement }),
    addListener: (_eventName, listener) => ({ remove: actionEvents.subscribe(listener) }),
  };
}

/** The simulated user accepts every prompt. */
function createNotificationPermissions(alarmSystem: AlarmSystem): NotificationPermissions {
  return {
    async getPermissionsAsync() {
      const { notifications } = alarmSystem.store.getState().status;
      return { granted: notifications === 'allowed', canAskAgain: notifications !== 'blocked' };
    },
    requestPermissionsAsync: async () => setRequirementState(alarmSystem, 'notifications', 'allowed'),
  };
}

/** Runs the phone's own adapters on simulated native modules. */
export function createReminderServices(
  alarmSystem: AlarmSystem,
): Pick<AppServices, 'doseActionQueue' | 'reminders' | 'widgetPublisher'> {
  const doseAlarms = createDoseAlarmsModule(alarmSystem);
  return {
    doseActionQueue: createDeviceDoseActionQueue(doseAlarms),
    reminders: createDeviceReminders(doseAlarms, createNotificationPermissions(alarmSystem)),
    // The dev panel redraws by observing the store.
    widgetPublisher: createDeviceWidgetPublisher(doseAlarms, () => Promise.resolve()),
  };
}
