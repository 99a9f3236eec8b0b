import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { FieldContainer } from '@/components/ui/FieldContainer';
import { listWeekdays, type Weekday, WEEKDAYS } from '@/lib/core/domain/time/localDate';
import { useFormatter } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import { FieldAnchor } from './FieldAnchor';
import type { MedicineFieldProps } from './fieldProps';

export function WeekdaysField({
  control,
  isVisible,
}: MedicineFieldProps & { isVisible: boolean }): ReactNode {
  const { formatWeekday, locale } = useFormatter();
  const {
    field: { ref, value: weekdays, onChange },
    fieldState,
  } = useController({ control, name: 'schedule.weekdays' });
  if (!isVisible) return null;

  const label = translateText('medicines.fields.weekdays');

  function toggleWeekday(toggledWeekday: Weekday): void {
    onChange(WEEKDAYS.filter((weekday) => weekdays.includes(weekday) !== (weekday === toggledWeekday)));
  }

  return (
    <FieldAnchor ref={ref}>
      <FieldContainer label={label} error={fieldState.error?.message}>
        <View role="group" aria-label={label} style={styles.grid}>
          {listWeekdays(locale.firstWeekday).map((weekday) => (
            <ChoiceChip
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday, 'short')}
              accessibilityLabel={formatWeekday(weekday, 'long')}
              isChecked={weekdays.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
              style={styles.chip}
            />
          ))}
        </View>
      </FieldContainer>
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, columnGap: '2%' },
  // Four per line: seven would be narrower than a touch target.
  chip: { minWidth: '23.4%' },
});
