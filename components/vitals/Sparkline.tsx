import { Canvas } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { Line, Scatter } from 'victory-native';

import type { ChartReading } from '@/lib/core/domain/vitals/chartModel';
import { calculateExtent, listValues } from '@/lib/core/domain/vitals/vital';
import { useColors } from '@/lib/theme/useColors';

const MARKER_RADIUS = 3.5;

interface SparklineProps {
  /** Not empty, oldest first. */
  readings: readonly ChartReading[];
  width: number;
  height: number;
}

/** Maps the extent of `values` onto `length`, inset by `MARKER_RADIUS`. Equal values map to the center. */
function createScale(values: number[], length: number): (value: number) => number {
  const { min, max } = calculateExtent(values);
  return (value) =>
    min === max ? length / 2 : MARKER_RADIUS + ((value - min) / (max - min)) * (length - 2 * MARKER_RADIUS);
}

/** Omits `CartesianChart`: its axes, gestures and layout pass would be repeated for every row of the tab. */
export default function Sparkline({ readings, width, height }: SparklineProps): ReactNode {
  const { action } = useColors();
  const scaleTime = createScale(
    readings.map(({ takenAt }) => takenAt),
    width,
  );
  const scaleValue = createScale(readings.flatMap(listValues), height);
  const lines = (['value1', 'value2'] as const).map((valueKey) =>
    readings.flatMap(({ takenAt, [valueKey]: value }) =>
      value === null
        ? []
        : { x: scaleTime(takenAt), y: height - scaleValue(value), xValue: takenAt, yValue: value },
    ),
  );

  return (
    <Canvas style={{ width, height }}>
      {lines.map(
        (points, lineIndex) =>
          points.length > 1 && (
            <Line key={lineIndex} points={points} color={action} strokeWidth={2} strokeJoin="round" />
          ),
      )}
      <Scatter points={lines.flatMap((points) => points.slice(-1))} color={action} radius={MARKER_RADIUS} />
    </Canvas>
  );
}
