import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { TextInputField } from '@/components/ui/TextInputField';
import { translateText } from '@/lib/i18n';

import type { MedicineFieldProps } from './fieldProps';

export function IntervalField({
  control,
  isVisible,
}: MedicineFieldProps & { isVisible: boolean }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'schedule.intervalDays' });
  if (!isVisible) return null;

  return (
    <TextInputField
      ref={ref}
      label={translateText('medicines.fields.intervalDays')}
      hint={translateText('medicines.fields.intervalHint')}
      error={fieldState.error?.message}
      value={value}
      onChangeText={onChange}
      inputMode="numeric"
      returnKeyType="done"
    />
  );
}
