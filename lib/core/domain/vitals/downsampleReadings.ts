import { splitIntoChunks } from '@/lib/core/domain/splitIntoChunks';

import type { ReadingValues } from './vital';

const CHUNK_COUNT = 120;
/** The lowest and the highest of two values. */
const MAX_EXTREME_COUNT = 4;

function selectExtremes<Reading extends ReadingValues>(readings: readonly Reading[]): Reading[] {
  const extremes = (['value1', 'value2'] as const).flatMap((key) => {
    const sorted = [...readings].sort((first, second) => (first[key] ?? 0) - (second[key] ?? 0));
    return [sorted[0], sorted.at(-1)];
  });
  return readings.filter((reading) => extremes.includes(reading));
}

/** Reduces readings that are too dense to draw apart. Each chunk keeps its extremes, so no peak disappears. */
export function downsampleReadings<Reading extends ReadingValues>(
  readings: readonly Reading[],
): readonly Reading[] {
  if (readings.length <= CHUNK_COUNT * MAX_EXTREME_COUNT) return readings;
  return splitIntoChunks(readings, Math.ceil(readings.length / CHUNK_COUNT)).flatMap(selectExtremes);
}
