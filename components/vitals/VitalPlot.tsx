import { Line as SkiaLine, Path, Rect } from '@shopify/react-native-skia';
import { type ReactNode, useMemo } from 'react';
import { CartesianChart, Line, type PointsArray, Scatter } from 'victory-native';

import { HIDDEN_AXES } from '@/components/charts/hiddenAxes';
import type { InstantRange } from '@/lib/core/domain/time/instantRange';
import { type ChartModel, type ChartSeries, createDiamondPath } from '@/lib/core/domain/vitals/chartModel';
import type { Colors } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/useColors';

const SERIES_KEYS: ['y1', 'y2'] = ['y1', 'y2'];
const CIRCLE_RADIUS = 3.2;
const DIAMOND_RADIUS = 6;
const HALO_RADIUS = 9;
const MIN_BAND_HEIGHT = 4;

interface SeriesMarksProps {
  series: ChartSeries;
  positions: PointsArray;
  markerScale: number;
  colors: Colors;
}

function SeriesMarks({ series, positions, markerScale, colors }: SeriesMarksProps): ReactNode {
  const outsidePositions = positions.filter((_, index) => series.points[index]?.isOutsideTarget);
  const diamondPaths = outsidePositions.map(({ x, y }) =>
    createDiamondPath(x, y ?? 0, DIAMOND_RADIUS * markerScale),
  );
  return (
    <>
      <Scatter points={outsidePositions} color={colors.warningContainer} radius={HALO_RADIUS * markerScale} />
      <Line points={positions} color={colors.action} strokeWidth={2 * markerScale} strokeJoin="round" />
      <Scatter points={positions} color={colors.action} radius={CIRCLE_RADIUS * markerScale} />
      {diamondPaths.length > 0 && <Path path={diamondPaths.join('')} color={colors.warning} />}
    </>
  );
}

interface VitalPlotProps extends InstantRange {
  model: ChartModel;
  /** The distance of the highest and lowest ticks from the edges. */
  verticalPadding: number;
}

export default function VitalPlot({ model, startAt, endAt, verticalPadding }: VitalPlotProps): ReactNode {
  const colors = useColors();
  const data = useMemo(() => {
    const [first, second] = model.series;
    return (
      first?.points.map(({ takenAt, y }, index) => ({ takenAt, y1: y, y2: second?.points[index]?.y })) ?? []
    );
  }, [model]);

  return (
    <CartesianChart
      data={data}
      xKey="takenAt"
      yKeys={SERIES_KEYS}
      domain={{ x: [startAt, endAt], y: [0, 1] }}
      padding={{ left: HALO_RADIUS, right: HALO_RADIUS, top: verticalPadding, bottom: verticalPadding }}
      {...HIDDEN_AXES}
      // Children are clipped to the plot area, which would cut a marker at its edge.
      renderOutside={({ points }) =>
        model.series.map((series, seriesIndex) => (
          <SeriesMarks
            key={seriesIndex}
            series={series}
            positions={seriesIndex === 0 ? points.y1 : points.y2}
            markerScale={model.markerScale}
            colors={colors}
          />
        ))
      }
    >
      {({ chartBounds: { left, right }, yScale }) => (
        <>
          {model.series.map(
            ({ band }, seriesIndex) =>
              band && (
                <Rect
                  key={seriesIndex}
                  x={left}
                  y={yScale(band.maxY)}
                  width={right - left}
                  height={Math.max(MIN_BAND_HEIGHT, yScale(band.minY) - yScale(band.maxY))}
                  color={colors.actionContainer}
                />
              ),
          )}
          {model.ticks.map(({ y }) => (
            <SkiaLine
              key={y}
              p1={{ x: left, y: yScale(y) }}
              p2={{ x: right, y: yScale(y) }}
              color={colors.divider}
              strokeWidth={1}
            />
          ))}
        </>
      )}
    </CartesianChart>
  );
}
