import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { PhotoField } from '@/components/photos/PhotoField';
import { FormTextField } from '@/components/ui/FormTextField';
import { translateText } from '@/lib/i18n';

import type { MedicineFieldProps } from './fieldProps';

export function NameField({
  control,
  shouldAutoFocus,
}: MedicineFieldProps & { shouldAutoFocus: boolean }): ReactNode {
  const { field: photo } = useController({ control, name: 'photoFileName' });
  return (
    <FormTextField
      control={control}
      name="name"
      label={translateText('medicines.fields.name')}
      autoFocus={shouldAutoFocus}
      returnKeyType="done"
      trailing={<PhotoField value={photo.value} onChange={photo.onChange} />}
    />
  );
}
