import type { NotificationPermissionsRequest } from 'expo-notifications';

import { buildReminderPlan } from '@/lib/core/domain/reminders/buildReminderPlan';
import {
  MAX_RING_DURATION_MS,
  type PlannedNotice,
  type ReminderPlan,
} from '@/lib/core/domain/reminders/reminderPlan';
import { canRingAlarms, type ReminderStatus } from '@/lib/core/domain/reminders/reminderStatus';
import type { Reminders } from '@/lib/core/services/reminders';
import type { DoseAlarmsModule } from '@/modules/dose-alarms';

/** The part of expo-notifications that the app calls. */
export interface NotificationPermissions {
  getPermissionsAsync: () => Promise<{ granted: boolean; canAskAgain: boolean }>;
  requestPermissionsAsync: (request: NotificationPermissionsRequest) => Promise<unknown>;
}

export function createDeviceReminders(
  doseAlarms: DoseAlarmsModule,
  notifications: NotificationPermissions,
): Reminders {
  let latestPlan: ReminderPlan | null = null;
  let testAlarm: PlannedNotice | null = null;

  function getLatestPlan(): ReminderPlan {
    if (!latestPlan) throw new Error('schedule must be called before cancel or scheduleTestAlarm');
    return latestPlan;
  }

  function storePlan(plan: ReminderPlan): Promise<void> {
    latestPlan = plan;
    const notices = testAlarm ? [...plan.schedule.notices, testAlarm] : plan.schedule.notices;
    return doseAlarms.setPlan(JSON.stringify({ ...plan.schedule, notices }), JSON.stringify(plan.doseTexts));
  }

  async function getStatus(): Promise<ReminderStatus> {
    const status = await doseAlarms.getStatus();
    if (status.notifications === 'allowed') return status;
    const { granted, canAskAgain } = await notifications.getPermissionsAsync();
    return !granted && canAskAgain ? { ...status, notifications: 'requestable' } : status;
  }

  return {
    async schedule(doses, options) {
      if (testAlarm && Math.abs(options.now - testAlarm.fireAt) > MAX_RING_DURATION_MS) testAlarm = null;
      await storePlan(buildReminderPlan(doses, options));
      return (await doseAlarms.getStatus()).notifications === 'allowed' ? 'scheduled' : 'denied';
    },
    async cancel(doseIds) {
      const { schedule, doseTexts } = getLatestPlan();
      await storePlan({
        schedule: { ...schedule, doses: schedule.doses.filter((dose) => !doseIds.includes(dose.id)) },
        doseTexts: Object.fromEntries(
          Object.entries(doseTexts).filter(([doseId]) => !doseIds.includes(doseId)),
        ),
      });
    },
    async scheduleTestAlarm(notice) {
      const plan = getLatestPlan();
      testAlarm = { ...notice, id: 'testAlarm' };
      await storePlan(plan);
    },
    clearAll() {
      latestPlan = null;
      testAlarm = null;
      return doseAlarms.clearAll();
    },
    canRingAlarms: async () => canRingAlarms(await getStatus()),
    getStatus,
    async requestPermissions() {
      const status = await getStatus();
      if (status.notifications === 'requestable') {
        await notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      }
      if (status.systemAlarms === 'requestable') await doseAlarms.requestAlarmAuthorization();
    },
    openSettings: (requirement) => doseAlarms.openSettings(requirement),
  };
}
