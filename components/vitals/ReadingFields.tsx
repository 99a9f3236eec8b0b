import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldContainer';
import { FormTextFieldRow } from '@/components/ui/FormTextFieldRow';
import { WallTimeFields } from '@/components/ui/WallTimeFields';
import type { ReadingFormValues } from '@/lib/core/domain/vitals/readingForm';
import { hasTwoValues, type Vital } from '@/lib/core/domain/vitals/resolveVital';
import type { VitalReading } from '@/lib/core/domain/vitals/vital';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import { formatLabelWithUnit, getNumberKeyboardType } from './numberField';

interface FieldsProps {
  control: Control<ReadingFormValues, unknown, VitalReading>;
}

interface ValueFieldsProps extends FieldsProps {
  vital: Vital;
  unitSymbol: string;
  shouldAutoFocus: boolean;
}

export function ReadingValueFields({
  control,
  vital,
  unitSymbol,
  shouldAutoFocus,
}: ValueFieldsProps): ReactNode {
  const keyboardType = getNumberKeyboardType(vital.allowedRanges.some(({ min }) => min === null || min < 0));
  const firstLabel = hasTwoValues(vital) ? translateText('vitals.reading.systolic') : vital.name;
  const firstField = {
    name: 'value1',
    label: formatLabelWithUnit(firstLabel, unitSymbol),
    keyboardType,
    autoFocus: shouldAutoFocus,
  } as const;
  const secondField = {
    name: 'value2',
    label: formatLabelWithUnit(translateText('vitals.reading.diastolic'), unitSymbol),
    keyboardType,
  } as const;
  return (
    <FormTextFieldRow
      control={control}
      fields={hasTwoValues(vital) ? [firstField, secondField] : [firstField]}
    />
  );
}

export function ReadingTimeFields({ control }: FieldsProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'takenAt' });
  return (
    <View style={styles.timeFields}>
      <WallTimeFields
        dateLabel={translateText('vitals.reading.date')}
        timeLabel={translateText('vitals.reading.time')}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  timeFields: { gap: SPACING.xs },
});
