import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { describeAlarm } from '@/components/medicines/describeAlarm';
import { TonePicker } from '@/components/reminders/TonePicker';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FieldContainer } from '@/components/ui/FieldContainer';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SNOOZE_MINUTES_OPTIONS } from '@/lib/core/domain/medicines/medicine';
import { useCanRingAlarms } from '@/lib/hooks/useReminderStatus';
import { translateText } from '@/lib/i18n';

import type { MedicineFieldProps } from './fieldProps';

export function AlarmFields({ control }: MedicineFieldProps): ReactNode {
  const { field: alarmEnabled } = useController({ control, name: 'alarmEnabled' });
  const { field: alarmTone } = useController({ control, name: 'alarmTone' });
  const { field: snoozeMinutes } = useController({ control, name: 'snoozeMinutes' });
  const scheduleKind = useWatch({ control, name: 'schedule.kind' });
  const alarmTextKey = useCanRingAlarms()
    ? 'medicines.alarm.ringsWhenSilenced'
    : 'reminders.cannotRing.title';
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (scheduleKind === 'asNeeded') return null;

  const closeDialog = (): void => setIsDialogOpen(false);
  const title = translateText(
    alarmEnabled.value ? 'medicines.alarm.toneAndSnooze' : 'medicines.alarm.snooze',
  );
  const summary = alarmEnabled.value
    ? describeAlarm({ alarmEnabled: true, alarmTone: alarmTone.value, snoozeMinutes: snoozeMinutes.value })
    : translateText('common.minuteCount', { count: snoozeMinutes.value });

  return (
    <>
      <SwitchRow
        title={translateText('medicines.alarm.ring')}
        subtitle={translateText(alarmEnabled.value ? alarmTextKey : 'medicines.alarm.notificationOnly')}
        value={alarmEnabled.value}
        onChange={alarmEnabled.onChange}
      />
      <ListRow title={title} subtitle={summary} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <Dialog title={title} onDismiss={closeDialog}>
          {alarmEnabled.value && <TonePicker value={alarmTone.value} onChange={alarmTone.onChange} />}
          <FieldContainer label={translateText('medicines.alarm.snoozeLength')}>
            <SegmentedControl
              label={translateText('medicines.alarm.snoozeLength')}
              options={SNOOZE_MINUTES_OPTIONS.map((value) => ({
                value,
                label: translateText('medicines.alarm.shortMinuteCount', { count: value }),
              }))}
              value={snoozeMinutes.value}
              onChange={snoozeMinutes.onChange}
            />
          </FieldContainer>
          <Button label={translateText('common.done')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
