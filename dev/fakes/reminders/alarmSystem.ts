/** Simulates what the native module and the operating system do together, for the preview and for Jest. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DoseActionType, QueuedDoseAction } from '@/lib/core/domain/doses/doseAction';
import { createEventEmitter, type EventEmitter } from '@/lib/core/domain/eventEmitter';
import { MAX_RING_DURATION_MS, type ReminderPlan } from '@/lib/core/domain/reminders/reminderPlan';
import {
  canRingAlarms,
  type ReminderRequirement,
  type ReminderStatus,
} from '@/lib/core/domain/reminders/reminderStatus';
import type { WidgetSnapshot } from '@/lib/core/domain/widgets/widgetSnapshot';
import type { Clock } from '@/lib/core/services/clock';

import { executePlan } from './planExecution';
import { createNotifications, type SystemNotification } from './systemNotification';
import { ALLOWED_STATUS_BY_SYSTEM } from './systemStatus';

export interface AlarmSystemState {
  status: ReminderStatus;
  /** The system settings screen that the app has opened. */
  openedSetting: ReminderRequirement | null;
  plan: ReminderPlan | null;
  widgetSnapshot: WidgetSnapshot | null;
  queuedActions: QueuedDoseAction[];
  executedAt: number | null;
  pendingNotifications: SystemNotification[];
  displayedNotifications: SystemNotification[];
  ringingAlarm: { notificationId: string; stopAt: number } | null;
}

export interface AlarmSystem {
  store: StoreApi<AlarmSystemState>;
  actionEvents: EventEmitter<[]>;
  deliveryEvents: EventEmitter<[]>;
  /** Executes the plan at the clock's time, as native code does on every trigger. Returns what it delivered. */
  deliverDueReminders: () => SystemNotification[];
  queueAction: (actionType: DoseActionType, doseIds: string[], source?: QueuedDoseAction['source']) => void;
  stopRinging: () => void;
  dismissNotification: (notificationId: string) => void;
}

export const CLEARED_STATE: Omit<AlarmSystemState, 'status' | 'openedSetting'> = {
  plan: null,
  widgetSnapshot: null,
  queuedActions: [],
  executedAt: null,
  pendingNotifications: [],
  displayedNotifications: [],
  ringingAlarm: null,
};

export function findRingingNotification(state: AlarmSystemState): SystemNotification | undefined {
  return state.displayedNotifications.find(
    ({ id, alarmTone }) => id === state.ringingAlarm?.notificationId && alarmTone !== null,
  );
}

export function createAlarmSystem(clock: Clock): AlarmSystem {
  const store = createStore<AlarmSystemState>(() => ({
    ...CLEARED_STATE,
    status: ALLOWED_STATUS_BY_SYSTEM.Android,
    openedSetting: null,
  }));
  const actionEvents = createEventEmitter();
  const deliveryEvents = createEventEmitter();

  function deliverDueReminders(): SystemNotification[] {
    const { plan, status, queuedActions, executedAt, displayedNotifications, ringingAlarm } =
      store.getState();
    if (!plan) return [];
    const now = clock.getTime();
    const execution = executePlan(
      plan.schedule,
      queuedActions,
      { executedAt, displayedGroups: displayedNotifications },
      now,
    );
    const retainedNotices = plan.schedule.notices.filter(
      ({ id, fireAt }) =>
        fireAt <= now && displayedNotifications.some((other) => other.id === id && other.fireAt === fireAt),
    );
    const deliveredNotifications =
      status.notifications === 'allowed'
        ? createNotifications(plan, execution.dueReminders, execution.dueNotices)
        : [];
    const newAlarm = deliveredNotifications.findLast(
      ({ alarmTone }) => alarmTone !== null && canRingAlarms(status),
    );
    const continuingAlarm = ringingAlarm && now < ringingAlarm.stopAt ? ringingAlarm : null;

    store.setState({
      executedAt: now,
      pendingNotifications: createNotifications(plan, execution.pendingReminders, execution.pendingNotices),
      displayedNotifications: [
        ...createNotifications(plan, execution.retainedReminders, retainedNotices),
        ...deliveredNotifications,
      ],
      ringingAlarm: newAlarm
        ? { notificationId: newAlarm.id, stopAt: now + MAX_RING_DURATION_MS }
        : continuingAlarm,
    });
    if (deliveredNotifications.length > 0) deliveryEvents.emit();
    return deliveredNotifications;
  }

  return {
    store,
    actionEvents,
    deliveryEvents,
    deliverDueReminders,
    queueAction(actionType, doseIds, source = 'alarm') {
      const action = { id: crypto.randomUUID(), actionType, doseIds, actedAt: clock.getTime(), source };
      store.setState(({ queuedActions }) => ({ queuedActions: [...queuedActions, action] }));
      deliverDueReminders();
      actionEvents.emit();
    },
    stopRinging: () => store.setState({ ringingAlarm: null }),
    dismissNotification(notificationId) {
      store.setState(({ displayedNotifications }) => ({
        displayedNotifications: displayedNotifications.filter(({ id }) => id !== notificationId),
      }));
    },
  };
}
