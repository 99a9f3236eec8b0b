import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Dialog } from './Dialog';
import { FieldContainer, type FieldProps } from './FieldContainer';
import { InputButton } from './InputButton';
import { RadioRow } from './RadioRow';
import type { SingleSelectProps } from './SegmentedControl';

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & SingleSelectProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = fieldProps;
  const valueText = options.find((option) => option.value === value)?.label ?? '';

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <FieldContainer {...fieldProps}>
      <InputButton label={label} valueText={valueText} icon="chevron-down" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title={label} onDismiss={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <RadioRow
                key={option.value}
                title={option.label}
                isChecked={option.value === value}
                onPress={() => selectValue(option.value)}
              />
            ))}
          </View>
        </Dialog>
      )}
    </FieldContainer>
  );
}
