import type { ReminderStatus } from '@/lib/core/domain/reminders/reminderStatus';

const IOS_STATUS = {
  notifications: 'allowed',
  systemAlarms: 'allowed',
  lockScreen: 'allowed',
  timeSensitive: 'allowed',
  immediateDelivery: 'allowed',
  notificationSound: 'allowed',
} as const;

/** The status of each simulated system once everything that it supports is allowed. */
export const ALLOWED_STATUS_BY_SYSTEM = {
  Android: {
    notifications: 'allowed',
    exactAlarms: 'allowed',
    backgroundActivity: 'allowed',
    lockScreen: 'allowed',
    alarmVolume: 'allowed',
    doNotDisturb: 'allowed',
    notificationSound: 'allowed',
    hibernation: 'allowed',
  },
  'iOS 26.1': IOS_STATUS,
  'iOS 18': { ...IOS_STATUS, systemAlarms: 'unsupported' },
} as const satisfies Record<string, ReminderStatus>;
