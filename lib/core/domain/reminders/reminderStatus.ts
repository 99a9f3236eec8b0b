/**
 * Each thing that can stop a reminder, most serious first.
 *
 * | Requirement          | Android                                    | iOS                           |
 * | -------------------- | ------------------------------------------ | ----------------------------- |
 * | `notifications`      | enabled, and no channel is blocked         | authorized                    |
 * | `exactAlarms`        | `canScheduleExactAlarms`                   |                               |
 * | `systemAlarms`       |                                            | AlarmKit is authorized        |
 * | `backgroundActivity` | no system or vendor battery restriction    |                               |
 * | `lockScreen`         | `canUseFullScreenIntent`                   | `lockScreenSetting`           |
 * | `alarmVolume`        | the alarm stream's volume is above 0       |                               |
 * | `doNotDisturb`       | the interruption filter lets alarms pass   |                               |
 * | `timeSensitive`      |                                            | `timeSensitiveSetting`        |
 * | `immediateDelivery`  |                                            | not in the Scheduled Summary  |
 * | `notificationSound`  | the reminder channel is not set to silent  | `soundSetting`                |
 * | `hibernation`        | "Pause app activity if unused" is off      |                               |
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
  'immediateDelivery',
  'notificationSound',
  'hibernation',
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
  'timeSensitive',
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

/** Hibernation is on by default and starts only after months without use, so it endangers no current reminder. */
export function findUrgentProblem(
  status: ReminderStatus,
  hasAlarms: boolean,
): ReminderRequirement | undefined {
  return listReminderProblems(status).find(
    (problem) => problem !== 'hibernation' && (hasAlarms || !ALARM_ONLY_REQUIREMENTS.includes(problem)),
  );
}
