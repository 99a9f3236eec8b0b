import type { UnitSettings } from '@/lib/core/domain/settings';
import type { TranslateText } from '@/lib/core/domain/text/translateText';

import { BUILT_IN_VITALS, type VitalDefinition } from './builtInVitals';
import { toDisplayValue, type VitalUnit } from './units';
import {
  isInRange,
  listValues,
  mapRange,
  type ReadingValues,
  type ValueRange,
  type VitalType,
} from './vital';

/** A vital type with its name and the reader's unit. Its ranges are in the canonical unit, one per value. */
export interface Vital {
  id: string;
  name: string;
  unit: VitalUnit;
  /** The units in which a reading can be entered. */
  units: VitalUnit[];
  allowedRanges: ValueRange[];
  targets: ValueRange[];
}

/** A custom vital shows typed decimals beyond its `decimalCount`, so that 2.5 is never reported as 3. */
const CUSTOM_MAX_DECIMAL_COUNT = 4;

function defineCustomVital({ unit, decimalCount, allowedMin, allowedMax }: VitalType): VitalDefinition {
  return {
    units: [
      {
        symbol: unit ?? '',
        factor: 1,
        offset: 0,
        minDecimalCount: decimalCount,
        maxDecimalCount: CUSTOM_MAX_DECIMAL_COUNT,
      },
    ],
    allowedRanges: [{ min: allowedMin, max: allowedMax }],
  };
}

export function resolveVital(
  type: VitalType,
  unitSettings: UnitSettings,
  translateText: TranslateText,
): Vital {
  const { units, unitSetting, allowedRanges } = type.builtInKey
    ? BUILT_IN_VITALS[type.builtInKey]
    : defineCustomVital(type);
  const targets = [
    { min: type.targetMin, max: type.targetMax },
    { min: type.target2Min, max: type.target2Max },
  ];
  return {
    id: type.id,
    name: type.builtInKey ? translateText(`vitals.names.${type.builtInKey}`) : (type.name ?? ''),
    unit: units.find(({ symbol }) => unitSetting && symbol === unitSettings[unitSetting]) ?? units[0],
    units,
    allowedRanges,
    targets: targets.slice(0, allowedRanges.length),
  };
}

export function hasTwoValues({ targets }: Vital): boolean {
  return targets.length === 2;
}

/** Compares at the displayed precision, so a value that is shown equal to a bound is inside the target. */
export function isValueOutsideTarget(canonicalValue: number, target: ValueRange, unit: VitalUnit): boolean {
  const displayTarget = mapRange(target, (bound) => toDisplayValue(bound, unit));
  return !isInRange(toDisplayValue(canonicalValue, unit), displayTarget);
}

export function isReadingOutsideTarget(reading: ReadingValues, { targets, unit }: Vital): boolean {
  return listValues(reading).some((value, valueIndex) => {
    const target = targets[valueIndex];
    return target !== undefined && isValueOutsideTarget(value, target, unit);
  });
}
