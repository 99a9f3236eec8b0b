import type { DisplayFormatter } from '@/lib/core/domain/text/displayFormatter';

import { downsampleReadings } from './downsampleReadings';
import { isValueOutsideTarget, type Vital } from './resolveVital';
import { toDisplayValue } from './units';
import {
  calculateExtent,
  hasBound,
  listValues,
  mapRange,
  type ReadingValues,
  type ValueRange,
  type VitalReading,
} from './vital';

export type ChartReading = ReadingValues & Pick<VitalReading, 'takenAt'>;

export interface ChartSeries {
  /** `boundYs` lists the edges that are bounds of the target. */
  band: { minY: number; maxY: number; boundYs: number[] } | null;
  points: { takenAt: number; y: number; isOutsideTarget: boolean }[];
}

/** What the screen and the report both draw. Each `y` runs from 0 at the lowest tick to 1 at the highest. */
export interface ChartModel {
  /** Evenly spaced, lowest first. */
  ticks: { y: number; label: string }[];
  /** One per value of a reading. */
  series: ChartSeries[];
  /** The factor by which markers shrink so that they stay apart. */
  markerScale: number;
}

const MAX_TICK_INTERVAL_COUNT = 5;
const MAX_FULL_SIZE_MARKER_COUNT = 24;
const MIN_MARKER_SCALE = 0.55;

/** Returns the smallest of 1, 2 and 5 times a power of ten that is at least `minStep`. */
function calculateTickStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return ([1, 2, 5].find((multiplier) => multiplier * magnitude >= minStep) ?? 10) * magnitude;
}

/**
 * Returns at least two ticks that enclose `values`. The padding around them stops at zero and at `allowedMax`,
 * so an axis shows neither -2000 steps nor 102% oxygen saturation.
 */
function calculateTicks(
  values: number[],
  minStep: number,
  allowedMax: number,
): { tickValues: number[]; step: number } {
  const { min, max } = calculateExtent(values);
  // The padding centres equal values, and keeps a one-sided band visible when every reading is outside it.
  const padding = min === max ? Math.max(Math.abs(min) / 50 || 1, minStep) : (max - min) / 20;
  const paddedMin = min < 0 ? min - padding : Math.max(0, min - padding);
  const paddedMax = max > allowedMax ? max + padding : Math.min(allowedMax, max + padding);
  const step = calculateTickStep(Math.max((paddedMax - paddedMin) / MAX_TICK_INTERVAL_COUNT, minStep));
  const firstIndex = Math.floor(paddedMin / step);
  const tickCount = Math.max(2, Math.ceil(paddedMax / step) - firstIndex + 1);
  return { tickValues: Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step), step };
}

/**
 * An open end of a band reaches the edge of the chart or, towards another series, half the way to that series.
 * Otherwise the band of "systolic up to 130" would cover a diastolic 95 and hide the diastolic band.
 */
function addBands(series: { target: ValueRange; points: ChartSeries['points'] }[]): ChartSeries[] {
  const extents = series.map(({ target, points }) =>
    calculateExtent([...listBounds(target), ...points.map(({ y }) => y)]),
  );
  return series.map(({ target, points }, index) => {
    const [upperExtent, extent, lowerExtent] = [extents[index - 1], extents[index], extents[index + 1]];
    if (!extent || !hasBound(target)) return { band: null, points };
    const minY = target.min ?? (lowerExtent ? Math.min(extent.min, (extent.min + lowerExtent.max) / 2) : 0);
    const maxY = target.max ?? (upperExtent ? Math.max(extent.max, (extent.max + upperExtent.min) / 2) : 1);
    return { band: { minY, maxY, boundYs: listBounds(target) }, points };
  });
}

function listBounds({ min, max }: ValueRange): number[] {
  return [min, max].filter((bound) => bound !== null);
}

/** `allReadings` must not be empty and must be ordered oldest first. */
export function buildChartModel(
  { unit, targets, allowedRanges }: Vital,
  allReadings: readonly ChartReading[],
  formatter: DisplayFormatter,
): ChartModel {
  const readings = downsampleReadings(allReadings);
  const bounds = targets.flatMap(listBounds);
  const displayValues = [...readings.flatMap(listValues), ...bounds].map((value) =>
    toDisplayValue(value, unit),
  );
  const allowedMax = toDisplayValue(allowedRanges[0]?.max ?? Infinity, unit);
  const { tickValues, step } = calculateTicks(displayValues, 10 ** -unit.maxDecimalCount, allowedMax);
  const [lowestTick = 0] = tickValues;
  const intervalCount = tickValues.length - 1;
  const labelDecimalCount = Math.max(0, -Math.floor(Math.log10(step) + 1e-9));
  const toY = (value: number): number => (toDisplayValue(value, unit) - lowestTick) / (intervalCount * step);

  return {
    ticks: tickValues.map((value, tickIndex) => ({
      y: tickIndex / intervalCount,
      label: formatter.formatNumber(value, labelDecimalCount),
    })),
    series: addBands(
      targets.map((target, valueIndex) => ({
        target: mapRange(target, toY),
        points: readings.map((reading) => {
          const value = listValues(reading)[valueIndex] ?? reading.value1;
          const isOutsideTarget = isValueOutsideTarget(value, target, unit);
          return { takenAt: reading.takenAt, y: toY(value), isOutsideTarget };
        }),
      })),
    ),
    markerScale: Math.max(
      MIN_MARKER_SCALE,
      Math.min(1, Math.sqrt(MAX_FULL_SIZE_MARKER_COUNT / readings.length)),
    ),
  };
}

/** Returns SVG path data. A reading outside its target is a diamond; every other reading is a circle. */
export function createDiamondPath(x: number, y: number, radius: number): string {
  return `M${x} ${y}m0 ${-radius}l${radius} ${radius} ${-radius} ${radius} ${-radius} ${-radius}z`;
}
