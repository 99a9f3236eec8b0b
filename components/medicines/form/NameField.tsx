import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { PhotoField } from '@/components/photos/PhotoField';
import { TextInputField } from '@/components/ui/TextInputField';
import type { DrugName } from '@/lib/core/services/drugNames';
import { translateText } from '@/lib/i18n';

import { DrugNameLookup } from './DrugNameLookup';
import type { MedicineFieldProps } from './fieldProps';

export function NameField({
  control,
  shouldAutoFocus,
}: MedicineFieldProps & { shouldAutoFocus: boolean }): ReactNode {
  const { field: photo } = useController({ control, name: 'photoFileName' });
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'name' });
  const { field: rxcuiField } = useController({ control, name: 'rxcui' });

  /** A typed name has no `rxcui`, so editing a looked-up name clears it. */
  function changeName({ name, rxcui }: DrugName): void {
    onChange(name);
    rxcuiField.onChange(rxcui ?? null);
  }

  return (
    <View>
      <TextInputField
        ref={ref}
        value={value}
        onChangeText={(name) => changeName({ name })}
        onBlur={onBlur}
        error={fieldState.error?.message}
        label={translateText('medicines.fields.name')}
        autoFocus={shouldAutoFocus}
        returnKeyType="done"
        trailing={<PhotoField value={photo.value} onChange={photo.onChange} />}
      />
      <DrugNameLookup typedName={value} onSelect={changeName} />
    </View>
  );
}
