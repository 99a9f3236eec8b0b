import type { ReactNode } from 'react';

import { usePlatformViews } from '@/lib/hooks/useAppContext';
import type { DateTimeInputProps } from '@/lib/runtime/platformViews';

import { FieldContainer, type FieldProps } from './FieldContainer';

type DateTimeFieldProps = FieldProps & Omit<DateTimeInputProps, 'accessibilityLabel'>;

export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps): ReactNode {
  const { DateTimeInput } = usePlatformViews();
  return (
    <FieldContainer {...fieldProps}>
      <DateTimeInput mode={mode} value={value} onChange={onChange} accessibilityLabel={fieldProps.label} />
    </FieldContainer>
  );
}
