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

test.each([
  ['cholesterol', 5.17, 'mmol/L', [200, 5.17]],
  ['weight', 71.25, 'kg', [71.25, 157.1]],
  ['weight', 160.25, 'lb', [72.7, 160.25]],
  ['temperature', 36.6, '°C', [36.6, 97.9]],
])('%s typed as %d %s is rounded only in the other unit', (vitalKey, value, unitSymbol, expectedValues) => {
  const { units } = BUILT_IN_VITALS[vitalKey];
  const typedUnit = units.find(({ symbol }) => symbol === unitSymbol);
  const canonicalValue = toCanonicalValue(value, typedUnit);
  expect(units.map((unit) => toDisplayValue(canonicalValue, unit))).toEqual(expectedValues);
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
