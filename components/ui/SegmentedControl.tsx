import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceChip } from './ChoiceChip';
import { WrappingRow } from './WrappingRow';

export interface SelectOption<Value> {
  value: Value;
  label: string;
}

export interface SingleSelectProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SingleSelectProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <WrappingRow>
        {options.map((option) => (
          <ChoiceChip
            key={option.value}
            role="radio"
            label={option.label}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </WrappingRow>
    </View>
  );
}
