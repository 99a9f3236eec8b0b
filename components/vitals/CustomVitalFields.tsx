import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { FieldContainer } from '@/components/ui/FieldContainer';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { DECIMAL_COUNT_OPTIONS, type VitalType } from '@/lib/core/domain/vitals/vital';
import type { VitalTypeFormValues } from '@/lib/core/domain/vitals/vitalTypeForm';
import { translateText } from '@/lib/i18n';

interface CustomVitalFieldsProps {
  control: Control<VitalTypeFormValues, unknown, VitalType>;
  isNew: boolean;
  isUnitLocked: boolean;
}

export function CustomVitalFields({ control, isNew, isUnitLocked }: CustomVitalFieldsProps): ReactNode {
  const { field } = useController({ control, name: 'decimalCount' });
  const decimalCountLabel = translateText('vitals.type.decimalCount');
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={translateText('vitals.type.name')}
        autoFocus={isNew}
      />
      <FormTextField
        control={control}
        name="unit"
        label={translateText('vitals.type.unit')}
        hint={isUnitLocked ? translateText('vitals.type.unitLocked') : undefined}
        readOnly={isUnitLocked}
        autoCapitalize="none"
      />
      <FieldContainer label={decimalCountLabel}>
        <SegmentedControl
          label={decimalCountLabel}
          options={DECIMAL_COUNT_OPTIONS.map((value) => ({ value, label: String(value) }))}
          value={field.value}
          onChange={field.onChange}
        />
      </FieldContainer>
    </>
  );
}
