import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { MEDICINE_FORMS } from '@/lib/core/domain/medicines/medicine';
import { translateText } from '@/lib/i18n';

import type { MedicineFieldProps } from './fieldProps';

export function StrengthAndFormFields({ control }: MedicineFieldProps): ReactNode {
  const { field: form } = useController({ control, name: 'form' });
  return (
    <WrappingRow>
      <FormTextField
        control={control}
        name="strength"
        label={translateText('medicines.fields.strength')}
        autoCapitalize="none"
        returnKeyType="done"
      />
      <SelectField
        label={translateText('medicines.fields.form')}
        options={MEDICINE_FORMS.map((value) => ({ value, label: translateText(`medicines.forms.${value}`) }))}
        value={form.value}
        onChange={form.onChange}
      />
    </WrappingRow>
  );
}
