import type { TimeZone } from '@/lib/core/domain/time/wallTime';

/** In display order. */
export const BUILT_IN_VITAL_KEYS = [
  'bloodPressure',
  'bloodSugar',
  'hba1c',
  'cholesterol',
  'weight',
  'heartRate',
  'oxygenSaturation',
  'temperature',
] as const;
export type BuiltInVitalKey = (typeof BUILT_IN_VITAL_KEYS)[number];

export const DECIMAL_COUNT_OPTIONS = [0, 1, 2, 3] as const;
export type DecimalCount = (typeof DECIMAL_COUNT_OPTIONS)[number];

export const MAX_CUSTOM_VITAL_COUNT = 50;
export const MAX_VITAL_NAME_LENGTH = 80;
export const MAX_VITAL_UNIT_LENGTH = 20;
export const MAX_READING_NOTE_LENGTH = 500;

/** Targets are in the canonical unit. Use `resolveVital` to display a type or validate its readings. */
export interface VitalType {
  /** Equals `builtInKey` for a built-in type. */
  id: string;
  builtInKey: BuiltInVitalKey | null;
  isEnabled: boolean;
  targetMin: number | null;
  targetMax: number | null;
  /** The target of `value2`. */
  target2Min: number | null;
  target2Max: number | null;
  /** This and the remaining fields describe a custom type. `name` is null exactly for a built-in type. */
  name: string | null;
  unit: string | null;
  decimalCount: DecimalCount;
  allowedMin: number | null;
  allowedMax: number | null;
}

export interface VitalReading {
  id: string;
  typeId: string;
  /** Unrounded, in the canonical unit. */
  value1: number;
  /** The diastolic value of a blood pressure reading, otherwise null. */
  value2: number | null;
  takenAt: number;
  /** The time zone in which `takenAt` is shown, so a morning reading remains one after travel. */
  timeZone: TimeZone;
  note: string | null;
}

export type ReadingValues = Pick<VitalReading, 'value1' | 'value2'>;

/** Both bounds are inclusive; a null bound is open. */
export interface ValueRange {
  min: number | null;
  max: number | null;
}

export const UNBOUNDED_RANGE: ValueRange = { min: null, max: null };

export function listValues({ value1, value2 }: ReadingValues): number[] {
  return value2 === null ? [value1] : [value1, value2];
}

export function hasBound({ min, max }: ValueRange): boolean {
  return min !== null || max !== null;
}

export function isInRange(value: number, { min, max }: ValueRange): boolean {
  return (min === null || value >= min) && (max === null || value <= max);
}

export function mapRange({ min, max }: ValueRange, convert: (bound: number) => number): ValueRange {
  return { min: min === null ? null : convert(min), max: max === null ? null : convert(max) };
}

/** `values` must not be empty. */
export function calculateExtent(values: number[]): { min: number; max: number } {
  return {
    min: values.reduce((first, second) => Math.min(first, second)),
    max: values.reduce((first, second) => Math.max(first, second)),
  };
}
