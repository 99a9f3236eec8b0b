import fc from 'fast-check';

import { BUILT_IN_VITALS } from '@/lib/core/domain/vitals/builtInVitals';
import { getRegionalUnits, toCanonicalValue, toDisplayValue } from '@/lib/core/domain/vitals/units';

test('a value typed in any unit is displayed as typed', () => {
  const units = Object.values(BUILT_IN_VITALS).flatMap((definition) => definition.units);
  fc.assert(
    fc.property(fc.constantFrom(...units), fc.integer({ min: 1, max: 9_999 }), (unit, digits) => {
      const value = digits / 10 ** unit.maxDecimalCount;
      expect(toDisplayValue(toCanonicalValue(value, unit), unit)).toBe(value);
    }),
  );
});

test('toDisplayValue rounds a decimal tie up', () => {
  expect(toDisplayValue(36.65, BUILT_IN_VITALS.temperature.units[0])).toBe(36.7);
});

test.each([
  ['US', ['mg/dL', 'lb', '°F']],
  ['GB', ['mmol/L', 'kg', '°C']],
  ['CA', ['mmol/L', 'lb', '°C']],
  ['DE', ['mg/dL', 'kg', '°C']],
  [null, ['mg/dL', 'kg', '°C']],
])('getRegionalUnits(%j) returns %j', (regionCode, expected) => {
  expect(Object.values(getRegionalUnits(regionCode))).toEqual(expected);
});
