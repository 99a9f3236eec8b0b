import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldContainer, FieldError } from '@/components/ui/FieldContainer';
import { WrappingRow } from '@/components/ui/WrappingRow';
import type { ScheduledTime } from '@/lib/core/domain/schedules/schedule';
import { sortScheduledTimes } from '@/lib/core/domain/schedules/scheduleForm';
import { listPresetTimes, TIME_PRESETS, suggestNextTime } from '@/lib/core/domain/schedules/suggestTimes';
import type { LocalTime } from '@/lib/core/domain/time/localTime';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import { FieldAnchor } from './FieldAnchor';
import type { MedicineFieldProps } from './fieldProps';
import { TimeDialog } from './TimeDialog';
import { TimeRow } from './TimeRow';

function createScheduledTime(time: LocalTime): ScheduledTime {
  return { time, amount: null, instruction: null };
}

export function TimesField({
  control,
  timesInUse,
}: MedicineFieldProps & { timesInUse: LocalTime[] }): ReactNode {
  const {
    field: { ref, value: scheduledTimes, onChange },
    fieldState,
  } = useController({ control, name: 'schedule.times' });
  // An index past the last element adds a time.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const omitTime = (omittedIndex: number): ScheduledTime[] =>
    scheduledTimes.filter((_, index) => index !== omittedIndex);

  function replaceTimes(newTimes: ScheduledTime[]): void {
    Keyboard.dismiss();
    onChange(newTimes);
  }

  function renderDialog(index: number): ReactNode {
    const siblingTimes = omitTime(index).map(({ time }) => time);
    return (
      <TimeDialog
        title={translateText(scheduledTimes[index] ? 'medicines.times.change' : 'medicines.times.add')}
        initialValue={scheduledTimes[index] ?? createScheduledTime(suggestNextTime(siblingTimes))}
        siblingTimes={siblingTimes}
        timesInUse={timesInUse}
        onSubmit={(scheduledTime) => onChange(sortScheduledTimes([...omitTime(index), scheduledTime]))}
        onClose={() => setEditedIndex(null)}
      />
    );
  }

  return (
    <View>
      {scheduledTimes.length === 0 && (
        <FieldContainer label={translateText('medicines.times.presetsLabel')}>
          <WrappingRow>
            {TIME_PRESETS.map((preset) => (
              <Button
                key={preset}
                variant="secondary"
                label={translateText(`medicines.times.presets.${preset}`)}
                onPress={() => replaceTimes(listPresetTimes(preset, timesInUse).map(createScheduledTime))}
              />
            ))}
          </WrappingRow>
        </FieldContainer>
      )}
      {scheduledTimes.map((scheduledTime, index) => (
        <TimeRow
          key={scheduledTime.time}
          scheduledTime={scheduledTime}
          onEdit={() => setEditedIndex(index)}
          onRemove={() => replaceTimes(omitTime(index))}
        />
      ))}
      <FieldAnchor ref={ref}>
        <Button
          variant="text"
          icon="add"
          label={translateText('medicines.times.add')}
          onPress={() => setEditedIndex(scheduledTimes.length)}
          style={styles.addButton}
        />
        <FieldError message={fieldState.error?.message} />
      </FieldAnchor>
      {editedIndex !== null && renderDialog(editedIndex)}
    </View>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', gap: SPACING.md, marginTop: SPACING.xs },
});
