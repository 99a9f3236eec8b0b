import { type KeyboardTypeOptions, Platform } from 'react-native';

import { translateText } from '@/lib/i18n';

/** The decimal pad has no minus sign on either platform. */
export function getNumberKeyboardType(allowsNegative: boolean): KeyboardTypeOptions {
  if (!allowsNegative) return 'decimal-pad';
  return Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric', default: 'decimal-pad' });
}

export function formatLabelWithUnit(label: string, unit: string): string {
  return unit ? translateText('vitals.reading.labelWithUnit', { label, unit }) : label;
}
