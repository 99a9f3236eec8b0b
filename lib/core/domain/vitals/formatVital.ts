import type { DisplayFormatter } from '@/lib/core/domain/text/displayFormatter';
import type { TranslateText } from '@/lib/core/domain/text/translateText';

import type { Vital } from './resolveVital';
import { toDisplayValue, type VitalUnit } from './units';
import { listValues, type ReadingValues, type ValueRange } from './vital';

/** Returns the number in `unit`, without the unit's symbol. */
export function formatValue(canonicalValue: number, unit: VitalUnit, formatter: DisplayFormatter): string {
  const value = toDisplayValue(canonicalValue, unit);
  const decimalCount = String(value).split('.')[1]?.length ?? 0;
  return formatter.formatNumber(value, Math.max(decimalCount, unit.minDecimalCount));
}

/** Returns text such as "71.2" or "124/79". */
export function formatReadingValues(
  reading: ReadingValues,
  unit: VitalUnit,
  formatter: DisplayFormatter,
): string {
  return listValues(reading)
    .map((value) => formatValue(value, unit, formatter))
    .join('/');
}

export function appendUnit(text: string, { symbol }: VitalUnit): string {
  return symbol === '' || symbol === '%' ? text + symbol : `${text} ${symbol}`;
}

/** Returns text such as "400–600", "at least 95" or "up to 7.0", or null when `range` has no bound. */
function formatRange(
  range: ValueRange,
  unit: VitalUnit,
  formatter: DisplayFormatter,
  translateText: TranslateText,
): string | null {
  const [min, max] = [range.min, range.max].map((bound) =>
    bound === null ? null : formatValue(bound, unit, formatter),
  );
  if (min && max)
    return translateText(`vitals.range.${min.startsWith('-') ? 'signed' : 'closed'}`, { min, max });
  if (min) return translateText('vitals.range.atLeast', { min });
  return max ? translateText('vitals.range.atMost', { max }) : null;
}

/** Returns text such as "110–135 over 65–85 mmHg", or null when the vital has no target. */
export function formatTarget(
  { targets, unit }: Vital,
  formatter: DisplayFormatter,
  translateText: TranslateText,
): string | null {
  const [first, second] = targets.map((target) => formatRange(target, unit, formatter, translateText));
  if (targets.length === 1) return first ? appendUnit(first, unit) : null;
  if (first && second) return appendUnit(translateText('vitals.range.pair', { first, second }), unit);
  if (first) return appendUnit(translateText('vitals.range.systolicOnly', { range: first }), unit);
  return second ? appendUnit(translateText('vitals.range.diastolicOnly', { range: second }), unit) : null;
}
