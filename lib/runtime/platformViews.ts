import type { ComponentType } from 'react';

export interface DateTimeInputProps {
  /** Selects the format of the string props: `LocalDate` or `LocalTime`. */
  mode: 'date' | 'time';
  accessibilityLabel: string;
  value: string;
  onChange: (value: string) => void;
}

/** Views that the system draws. They are separate from `AppServices` because `lib/core` cannot import React. */
export interface PlatformViews {
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
