import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeAlarm } from '@/components/medicines/describeAlarm';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import {
  describeEnd,
  describeFrequency,
  describeStart,
  describeTimes,
} from '@/lib/core/domain/schedules/describeSchedule';
import type { MedicineDetail } from '@/lib/core/usecases/medicines/readMedicineDetail';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { useCanRingAlarms } from '@/lib/hooks/useReminderStatus';
import { translateText } from '@/lib/i18n';

/** Longer text would wrap between a time and its amount, so each time gets its own line. */
const MAX_JOINED_TIMES_LENGTH = 36;

export function MedicineFacts({
  detail: { medicine, schedule, today, nextDoseText },
}: {
  detail: MedicineDetail;
}): ReactNode {
  const { context } = useRuntime();
  const canRingAlarms = useCanRingAlarms();
  const timeTexts = describeTimes(schedule, context);
  const joinedTimes = timeTexts.join(' · ');
  const scheduleLines = joinedTimes.length > MAX_JOINED_TIMES_LENGTH ? timeTexts : [joinedTimes];
  if (schedule.kind !== 'daily' && nextDoseText !== null)
    scheduleLines.push(translateText('medicines.schedule.nextDose', { time: nextDoseText }));
  const alarmLines = [describeAlarm(medicine)];
  if (medicine.alarmEnabled && !canRingAlarms) alarmLines.push(translateText('reminders.cannotRing.title'));

  return (
    <View>
      <ListRow
        leading={<Icon name="time-outline" />}
        title={describeFrequency(schedule, context)}
        subtitle={scheduleLines.join('\n')}
      />
      {(schedule.startDate > today || schedule.endDate !== null) && (
        <ListRow
          leading={<Icon name="calendar-outline" />}
          title={describeStart(schedule, today, context)}
          subtitle={describeEnd(schedule, today, context)}
        />
      )}
      {schedule.kind !== 'asNeeded' && (
        <ListRow
          leading={<Icon name={medicine.alarmEnabled ? 'alarm-outline' : 'notifications-outline'} />}
          title={translateText(medicine.alarmEnabled ? 'medicines.alarm.on' : 'medicines.alarm.off')}
          subtitle={alarmLines.join('\n')}
        />
      )}
      {medicine.notes !== null && (
        <ListRow
          leading={<Icon name="document-text-outline" />}
          title={translateText('medicines.detail.notes')}
          subtitle={medicine.notes}
        />
      )}
    </View>
  );
}
