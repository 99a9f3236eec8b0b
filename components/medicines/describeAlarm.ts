import { getToneName } from '@/components/reminders/TonePicker';
import type { Medicine } from '@/lib/core/domain/medicines/medicine';
import { translateText } from '@/lib/i18n';

/** Returns text such as "Morning chime · snooze 10 minutes". */
export function describeAlarm({
  alarmEnabled,
  alarmTone,
  snoozeMinutes,
}: Pick<Medicine, 'alarmEnabled' | 'alarmTone' | 'snoozeMinutes'>): string {
  return translateText('medicines.alarm.summary', {
    sound: alarmEnabled ? getToneName(alarmTone) : translateText('medicines.alarm.notificationOnly'),
    duration: translateText('common.minuteCount', { count: snoozeMinutes }),
  });
}
