import type { UnitSettings } from '@/lib/core/domain/settings';

import type { VitalUnit } from './units';
import type { BuiltInVitalKey, ValueRange } from './vital';

export interface VitalDefinition {
  /** The canonical unit comes first. */
  units: [VitalUnit, ...VitalUnit[]];
  /** The setting that selects one of `units` by its symbol. */
  unitSetting?: keyof UnitSettings;
  /** One range per value of a reading, in the canonical unit. */
  allowedRanges: ValueRange[];
}

function defineUnit(symbol: string, decimalCount: number, factor = 1, offset = 0): VitalUnit {
  return { symbol, factor, offset, minDecimalCount: decimalCount, maxDecimalCount: decimalCount };
}

export const BUILT_IN_VITALS: Record<BuiltInVitalKey, VitalDefinition> = {
  bloodPressure: {
    units: [defineUnit('mmHg', 0)],
    allowedRanges: [
      { min: 50, max: 260 },
      { min: 30, max: 160 },
    ],
  },
  bloodSugar: {
    units: [defineUnit('mg/dL', 0), defineUnit('mmol/L', 1, 18.016)],
    unitSetting: 'concentrationUnit',
    allowedRanges: [{ min: 20, max: 600 }],
  },
  hba1c: { units: [defineUnit('%', 1)], allowedRanges: [{ min: 3, max: 20 }] },
  cholesterol: {
    units: [defineUnit('mg/dL', 0), defineUnit('mmol/L', 1, 38.67)],
    unitSetting: 'concentrationUnit',
    allowedRanges: [{ min: 50, max: 1_000 }],
  },
  weight: {
    units: [defineUnit('kg', 1), defineUnit('lb', 1, 0.45359237)],
    unitSetting: 'weightUnit',
    allowedRanges: [{ min: 1, max: 400 }],
  },
  heartRate: { units: [defineUnit('bpm', 0)], allowedRanges: [{ min: 25, max: 250 }] },
  oxygenSaturation: { units: [defineUnit('%', 0)], allowedRanges: [{ min: 50, max: 100 }] },
  temperature: {
    units: [defineUnit('°C', 1), defineUnit('°F', 1, 5 / 9, 32)],
    unitSetting: 'temperatureUnit',
    allowedRanges: [{ min: 30, max: 45 }],
  },
};
