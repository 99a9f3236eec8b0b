import type { UnitSettings } from '@/lib/core/domain/settings';

/** `canonicalValue = (value - offset) * factor`. */
export interface VitalUnit {
  /** Empty for a custom vital without a unit. */
  symbol: string;
  factor: number;
  offset: number;
  minDecimalCount: number;
  maxDecimalCount: number;
}

/** The units in which values are stored. */
export const CANONICAL_UNITS: UnitSettings = {
  concentrationUnit: 'mg/dL',
  weightUnit: 'kg',
  temperatureUnit: '°C',
};

const MMOL_PER_LITRE_REGIONS =
  'AU BA BG BY CA CH CN CZ DK EE FI GB HK HR HU IE IS KZ LT LV MT MY NL NO NZ RS RU SE SG SI SK UA VN ZA'.split(
    ' ',
  );
const FAHRENHEIT_REGIONS = ['BS', 'BZ', 'GU', 'KY', 'LR', 'PR', 'US', 'VI'];
const POUND_REGIONS = [...FAHRENHEIT_REGIONS, 'CA'];

/** `regionCode` is an ISO 3166-1 alpha-2 code. */
export function getRegionalUnits(regionCode: string | null): UnitSettings {
  if (regionCode === null) return CANONICAL_UNITS;
  return {
    concentrationUnit: MMOL_PER_LITRE_REGIONS.includes(regionCode) ? 'mmol/L' : 'mg/dL',
    weightUnit: POUND_REGIONS.includes(regionCode) ? 'lb' : 'kg',
    temperatureUnit: FAHRENHEIT_REGIONS.includes(regionCode) ? '°F' : '°C',
  };
}

export function toCanonicalValue(value: number, { factor, offset }: VitalUnit): number {
  return (value - offset) * factor;
}

/** Drops the floating-point error of the conversion, so a typed value converts back exactly. */
export function fromCanonicalValue(canonicalValue: number, { factor, offset }: VitalUnit): number {
  const value = canonicalValue / factor + offset;
  return Number.isInteger(value) ? value : Number(value.toPrecision(14));
}

function isExactAtScale(value: number, scale: number): boolean {
  return Math.round(value * scale) / scale === value;
}

/** Converts to `unit` and rounds, except a value that was typed in `unit` with one more decimal, as 5.17 mmol/L. */
export function toDisplayValue(canonicalValue: number, unit: VitalUnit): number {
  const scale = 10 ** unit.maxDecimalCount;
  const value = fromCanonicalValue(canonicalValue, unit);
  // The second condition excludes an exact conversion, such as 36.6 °C to 97.88 °F.
  const isTypedValue = isExactAtScale(value, 10 * scale) && !isExactAtScale(canonicalValue, scale);
  return isTypedValue ? value : Math.round(value * scale) / scale;
}
