import { z } from 'zod';

import type { DisplayFormatter } from '@/lib/core/domain/text/displayFormatter';
import type { TextContext } from '@/lib/core/domain/text/textContext';
import { normalizeText } from '@/lib/core/domain/text/textSchema';

import { appendUnit, formatValue } from './formatVital';
import { type DecimalError, MAX_INTEGER_DIGIT_COUNT, parseDecimal } from './parseDecimal';
import { fromCanonicalValue, toCanonicalValue, toDisplayValue, type VitalUnit } from './units';
import { isInRange, mapRange, type ValueRange } from './vital';

interface ValueField {
  unit: VitalUnit;
  allowedRange: ValueRange;
  /** The result while the field's text is unchanged, so saving a form never rounds a stored value. */
  storedValue: number | null;
}

export function formatFieldText(value: number | null, unit: VitalUnit, formatter: DisplayFormatter): string {
  return value === null ? '' : formatValue(value, unit, formatter);
}

function describeDecimalError(error: DecimalError, text: string, context: TextContext): string {
  const asDecimal = String(Number(text.replace(',', '.')));
  return context.translateText(`vitals.errors.${error}`, {
    text,
    asInteger: text.replace(/[.,]/, ''),
    asDecimal: asDecimal.replace('.', context.formatter.locale.decimalSeparator),
    digitCount: MAX_INTEGER_DIGIT_COUNT,
  });
}

/** Rounds both limits inward, so that every value within the stated limits is accepted. */
function describeAllowedRange(
  { unit, allowedRange }: ValueField,
  { formatter, translateText }: TextContext,
): string {
  function formatLimit(limit: number, inwardSign: 1 | -1): string {
    const rounded = toDisplayValue(limit, unit);
    const isRoundedOutward = (rounded - fromCanonicalValue(limit, unit)) * inwardSign < 0;
    const inwardStep = isRoundedOutward ? inwardSign * 10 ** -unit.maxDecimalCount : 0;
    return formatValue(toCanonicalValue(rounded + inwardStep, unit), unit, formatter);
  }

  const min = allowedRange.min === null ? '' : formatLimit(allowedRange.min, 1);
  if (allowedRange.max === null)
    return translateText('vitals.errors.belowMin', { min: appendUnit(min, unit) });
  const max = appendUnit(formatLimit(allowedRange.max, -1), unit);
  return translateText(min ? 'vitals.errors.outOfRange' : 'vitals.errors.aboveMax', { min, max });
}

/** Parses the text of a number field into the canonical unit. Empty text gives null. */
export function createValueSchema(field: ValueField, context: TextContext): z.ZodType<number | null, string> {
  const { unit, allowedRange, storedValue } = field;
  const convertedRange = mapRange(allowedRange, (bound) => fromCanonicalValue(bound, unit));

  return z.string().transform((input, { addIssue }) => {
    const text = normalizeText(input);
    if (text === '') return null;
    if (text === formatFieldText(storedValue, unit, context.formatter)) return storedValue;

    const result = parseDecimal(text, context.formatter.locale);
    if ('error' in result) addIssue(describeDecimalError(result.error, text, context));
    else if (!isInRange(result.value, convertedRange)) addIssue(describeAllowedRange(field, context));
    else return toCanonicalValue(result.value, unit);
    return z.NEVER;
  });
}
