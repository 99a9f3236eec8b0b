import type { LocaleSettings } from '@/lib/core/domain/text/localeSettings';

export const MAX_INTEGER_DIGIT_COUNT = 9;

export type DecimalError = 'notANumber' | 'grouped' | 'ambiguous' | 'tooLong';
type DecimalResult = { value: number } | { error: DecimalError };

const DECIMAL_PATTERN = /^-?(\d+([.,]\d*)?|[.,]\d+)$/;
const GROUPED_PATTERN = /^-?\d{1,3}([.,'’\s]\d{3})+([.,]\d+)?$/;
/** Also a valid grouping of thousands. */
const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

/** Accepts a comma or a point as the decimal separator, except where the locale would read it as a grouping. */
export function parseDecimal(input: string, { decimalSeparator }: LocaleSettings): DecimalResult {
  const text = input.trim().replace('−', '-');
  if (!DECIMAL_PATTERN.test(text)) return { error: GROUPED_PATTERN.test(text) ? 'grouped' : 'notANumber' };
  if (AMBIGUOUS_PATTERN.test(text) && !text.includes(decimalSeparator)) return { error: 'ambiguous' };

  const value = Number(text.replace(',', '.'));
  return Math.abs(value) < 10 ** MAX_INTEGER_DIGIT_COUNT ? { value } : { error: 'tooLong' };
}
