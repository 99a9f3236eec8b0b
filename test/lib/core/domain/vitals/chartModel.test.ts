import fc from 'fast-check';

import { createDisplayFormatter } from '@/lib/core/domain/text/displayFormatter';
import { buildChartModel } from '@/lib/core/domain/vitals/chartModel';
import { resolveVital } from '@/lib/core/domain/vitals/resolveVital';
import { CANONICAL_UNITS } from '@/lib/core/domain/vitals/units';
import { createBlankVitalType } from '@/lib/core/domain/vitals/vitalTypeForm';
import { translateText } from '@/lib/i18n';
import { LOCALES } from '@/test/fakes/locales';

const formatter = createDisplayFormatter(LOCALES['en-GB'], translateText);

function buildModel(values: number[], typeFields = {}) {
  const vital = resolveVital(
    { ...createBlankVitalType('id'), ...typeFields },
    CANONICAL_UNITS,
    translateText,
  );
  const readings = values.map((value1, takenAt) => ({ value1, value2: null, takenAt }));
  return buildChartModel(vital, readings, formatter);
}

test('a reading below the target is drawn below the band and is marked', () => {
  const { ticks, series } = buildModel([350, 400], { targetMin: 400, targetMax: 600 });
  expect(ticks.map(({ label }) => label)).toEqual(['300', '400', '500', '600', '700']);
  expect(series).toEqual([
    {
      band: { minY: 0.25, maxY: 0.75, boundYs: [0.25, 0.75] },
      points: [
        { takenAt: 0, y: 0.125, isOutsideTarget: true },
        { takenAt: 1, y: 0.25, isOutsideTarget: false },
      ],
    },
  ]);
});

test('the open ends of blood pressure bands stop halfway between the two series', () => {
  const buildBands = (targets) => {
    const type = { ...createBlankVitalType('id'), builtInKey: 'bloodPressure', ...targets };
    const vital = resolveVital(type, CANONICAL_UNITS, translateText);
    const { series } = buildChartModel(vital, [{ value1: 125, value2: 95, takenAt: 0 }], formatter);
    // The axis runs from 60 to 140.
    return series.map(({ band }) => [band.minY, band.maxY].map((y) => 60 + 80 * y).join('–'));
  };
  expect(buildBands({ targetMax: 130, target2Max: 80 })).toEqual(['110–130', '60–80']);
  expect(buildBands({ targetMin: 105, target2Min: 70 })).toEqual(['105–140', '70–100']);
});

test.each([
  [[96, 100], { builtInKey: 'oxygenSaturation', targetMin: 95 }, ['94', '100']],
  [[0, 10], { allowedMin: 0, allowedMax: 10 }, ['0', '10']],
  [[200, 9_000], {}, ['0', '10000']],
  [[0, 0], {}, ['0.0', '1.0']],
  [[2, 14], { allowedMax: 10 }, ['0', '15']],
])('the axis of %j with %j spans %j', (values, typeFields, expectedLabels) => {
  const { ticks } = buildModel(values, typeFields);
  expect([ticks[0]?.label, ticks.at(-1)?.label]).toEqual(expectedLabels);
});

test.each([70, -3])('equal readings of %d are centred', (value) => {
  expect(buildModel([value, value]).series[0]?.points[0]?.y).toBeCloseTo(0.5);
});

test('every point and a one-sided band lie inside an axis with few, distinct labels', () => {
  const value = fc
    .tuple(fc.integer({ min: -99_999, max: 99_999 }), fc.integer({ min: -4, max: 4 }))
    .map(([digits, exponent]) => Number(`${digits}e${exponent}`));
  fc.assert(
    fc.property(fc.array(value, { minLength: 1 }), value, (values, targetMax) => {
      const { ticks, series } = buildModel(values, { targetMax });
      expect(ticks.length).toBeGreaterThanOrEqual(2);
      expect(ticks.length).toBeLessThanOrEqual(7);
      expect(new Set(ticks.map(({ label }) => label)).size).toBe(ticks.length);
      if (targetMax !== 0) expect(series[0]?.band?.maxY).toBeGreaterThan(0);
      expect(series[0]?.points.filter(({ y }) => !(y >= 0 && y < 1))).toEqual([]);
    }),
  );
});

test('a dense series is drawn with at most 480 points, which include its single outliers', () => {
  const values = Array.from(
    { length: 8_000 },
    (_, index) => ({ 1_234: 700, 5_678: 300 })[index] ?? 450 + (index % 90),
  );
  const [{ points }] = buildModel(values, { targetMin: 400, targetMax: 600 }).series;
  expect(points.length).toBeLessThanOrEqual(480);
  expect(points.filter((point) => point.isOutsideTarget).map((point) => point.takenAt)).toEqual([
    1_234, 5_678,
  ]);
  expect(buildModel(values.slice(0, 480)).series[0].points).toHaveLength(480);
});
