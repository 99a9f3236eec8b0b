import { memo, type ReactNode } from 'react';
import { Bar, CartesianChart } from 'victory-native';

import { HIDDEN_AXES } from '@/components/charts/hiddenAxes';
import { calculateAdherencePercentage } from '@/lib/core/domain/adherence/adherence';
import type { AdherenceBar } from '@/lib/core/domain/adherence/chartBars';
import { useColors } from '@/lib/theme/useColors';

/** A bar without doses has only this much of its track, which tells it apart from 0%. */
const EMPTY_TRACK_PERCENTAGE = 4;
const BAR_WIDTH_RATIO = 0.7;
const CORNERS = { topLeft: 4, topRight: 4, bottomLeft: 4, bottomRight: 4 };

function AdherencePlot({ bars }: { bars: AdherenceBar[] }): ReactNode {
  const colors = useColors();
  const data = bars.map((bar, barIndex) => {
    const percentage = calculateAdherencePercentage(bar);
    return {
      center: barIndex + 0.5,
      taken: percentage ?? 0,
      track: percentage === null ? EMPTY_TRACK_PERCENTAGE : 100,
    };
  });

  return (
    <CartesianChart
      data={data}
      xKey="center"
      yKeys={['track', 'taken']}
      domain={{ x: [0, bars.length], y: [0, 100] }}
      {...HIDDEN_AXES}
    >
      {({ points, chartBounds }) => {
        const barWidth = (BAR_WIDTH_RATIO * (chartBounds.right - chartBounds.left)) / bars.length;
        const barProps = { chartBounds, barWidth, roundedCorners: CORNERS };
        return (
          <>
            <Bar points={points.track} color={colors.divider} {...barProps} />
            <Bar points={points.taken} color={colors.action} {...barProps} />
          </>
        );
      }}
    </CartesianChart>
  );
}

export default memo(AdherencePlot);
