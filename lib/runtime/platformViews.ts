import type { ComponentType } from 'react';

import type { PrintableDocument } from '@/lib/core/services/pdfPrinter';

export interface DateTimeInputProps {
  /** Selects the format of the string props: `LocalDate` or `LocalTime`. */
  mode: 'date' | 'time';
  accessibilityLabel: string;
  value: string;
  onChange: (value: string) => void;
}

export interface DocumentPreviewProps {
  document: PrintableDocument;
  accessibilityLabel: string;
}

/** Views that the system draws. They are separate from `AppServices` because `lib/core` cannot import React. */
export interface PlatformViews {
  DateTimeInput: ComponentType<DateTimeInputProps>;
  DocumentPreview: ComponentType<DocumentPreviewProps>;
}
