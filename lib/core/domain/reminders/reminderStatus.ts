/**
 * Each thing that can stop a reminder, most serious first.
 *
 * | Requirement          | Android                                    | iOS                           |
 * | -------------------- | ------------------------------------------ | ----------------------------- |
 * | `notifications`      | enabled, and no channel is blocked         | authorized                    |
 * | `exactAlarms`        | `canScheduleExactAlarms`                   |                               |
 * | `systemAlarms`       |                                            | AlarmKit is authorized        |
 * | `backgroundActivity` | not `isBackgroundRestricted`               |                               |
 * | `lockScreen`         | `canUseFullScreenIntent`                   | `lockScreenSetting`           |
 * | `alarmVolume`        | the alarm stream's volume is above 0       |                               |
 * | `doNotDisturb`       | the interruption filter lets alarms pass   |                               |
 * | `timeSensitive`      |                                            | `timeSensitiveSetting`        |
 * | `notificationSound`  | the reminder channel is not set to silent  | `soundSetting`                |
 */
export const REMINDER_REQUIREMENTS = [
  'notifications',
  'exactAlarms',
  'systemAlarms',
  'backgroundActivity',
  'lockScreen',
  'alarmVolume',
  'doNotDisturb',
  'timeSensitive',
  'notificationSound',
] as const;
export type ReminderRequirement = (typeof REMINDER_REQUIREMENTS)[number];

/** A system prompt can grant a `requestable` requirement; only the system settings change a `blocked` one. */
export type RequirementState = 'allowed' | 'requestable' | 'blocked' | 'unsupported';

/** A requirement that does not exist on the platform is absent. */
export type ReminderStatus = Partial<Record<ReminderRequirement, RequirementState>>;

const RINGING_REQUIREMENTS: ReminderRequirement[] = [
  'notifications',
  'exactAlarms',
  'systemAlarms',
  'alarmVolume',
  'doNotDisturb',
];
const ALARM_ONLY_REQUIREMENTS: ReminderRequirement[] = [
  'systemAlarms',
  'lockScreen',
  'alarmVolume',
  'doNotDisturb',
];

export function canRingAlarms(status: ReminderStatus): boolean {
  return RINGING_REQUIREMENTS.every((requirement) => (status[requirement] ?? 'allowed') === 'allowed');
}

/** Returns the unmet requirements that the user can change, most serious first. */
export function listReminderProblems(status: ReminderStatus): ReminderRequirement[] {
  return REMINDER_REQUIREMENTS.filter(
    (requirement) => status[requirement] === 'requestable' || status[requirement] === 'blocked',
  );
}

export function affectsOnlyAlarms(requirement: ReminderRequirement): boolean {
  return ALARM_ONLY_REQUIREMENTS.includes(requirement);
}
