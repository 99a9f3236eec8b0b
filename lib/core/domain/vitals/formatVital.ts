import type { DisplayFormatter } from '@/lib/core/domain/text/displayFormatter';
import type { TranslateText } from '@/lib/core/domain/text/translateText';

import { isReadingOutsideTarget, type Vital } from './resolveVital';
import { toDisplayValue, type VitalUnit } from './units';
import { calculateExtent, hasBound, listValues, type ReadingValues, type ValueRange } from './vital';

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

/** Returns text such as "124/79 mmHg". */
export function formatReading(reading: ReadingValues, unit: VitalUnit, formatter: DisplayFormatter): string {
  return appendUnit(formatReadingValues(reading, unit, formatter), unit);
}

type BoundTexts = Record<keyof ValueRange, string | null>;

/** Returns text such as "400–600", "at least 95" or "up to 7.0", or null without a bound. */
function formatRange({ min, max }: BoundTexts, translateText: TranslateText): string | null {
  if (min && min === max) return min;
  if (min && max)
    return translateText(`vitals.range.${min.startsWith('-') ? 'signed' : 'closed'}`, { min, max });
  if (min) return translateText('vitals.range.atLeast', { min });
  return max ? translateText('vitals.range.atMost', { max }) : null;
}

/** Returns text such as "up to 130/80", "110–135 over 65–85" or "systolic up to 130, diastolic 65–85". */
function formatPressureRanges(
  systolic: BoundTexts,
  diastolic: BoundTexts,
  translateText: TranslateText,
): string | null {
  const min = systolic.min && diastolic.min && `${systolic.min}/${diastolic.min}`;
  const max = systolic.max && diastolic.max && `${systolic.max}/${diastolic.max}`;
  const isOneSided = [systolic, diastolic].every((bounds) => !bounds.min || !bounds.max);
  if ((min || max) && (isOneSided || min === max)) return formatRange({ min, max }, translateText);

  const [first, second] = [systolic, diastolic].map((bounds) => formatRange(bounds, translateText));
  if (first && second)
    return translateText(`vitals.range.${min && max ? 'pair' : 'namedPair'}`, { first, second });
  if (first) return translateText('vitals.range.systolicOnly', { range: first });
  return second ? translateText('vitals.range.diastolicOnly', { range: second }) : null;
}

/** Takes one range per value. Returns text such as "400–600 L/min", or null without any bound. */
export function formatRanges(
  ranges: ValueRange[],
  unit: VitalUnit,
  formatter: DisplayFormatter,
  translateText: TranslateText,
): string | null {
  const formatBound = (bound: number | null): string | null =>
    bound === null ? null : formatValue(bound, unit, formatter);
  const [first, second] = ranges.map(({ min, max }) => ({ min: formatBound(min), max: formatBound(max) }));
  if (!first) return null;
  const text = second
    ? formatPressureRanges(first, second, translateText)
    : formatRange(first, translateText);
  return text && appendUnit(text, unit);
}

/** Returns the count, the extremes and the count outside the target. `readings` must not be empty. */
export function summarizeReadings(
  vital: Vital,
  readings: readonly ReadingValues[],
  formatter: DisplayFormatter,
  translateText: TranslateText,
): string {
  const extents = vital.targets.map((_, valueIndex) => {
    const values = readings.flatMap((reading) => listValues(reading)[valueIndex] ?? []);
    return calculateExtent(values);
  });
  const sentences: string[] = [
    translateText('vitals.summary.readings', {
      count: readings.length,
      range: formatRanges(extents, vital.unit, formatter, translateText) ?? '',
    }),
  ];
  if (vital.targets.some(hasBound)) {
    const count = readings.filter((reading) => isReadingOutsideTarget(reading, vital)).length;
    sentences.push(translateText('vitals.summary.outsideTarget', { count }));
  }
  return sentences.join(' ');
}
