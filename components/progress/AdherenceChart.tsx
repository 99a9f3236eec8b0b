import { lazy, type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { ChartFrame } from '@/components/charts/ChartFrame';
import { AppText } from '@/components/ui/AppText';
import { getCountedDoseCount } from '@/lib/core/domain/adherence/adherence';
import type { AdherenceBar, AdherenceSeries } from '@/lib/core/domain/adherence/chartBars';
import type { DateRange } from '@/lib/core/domain/time/localDate';
import { useFormatter } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

import { formatAxisDate, formatBarTitle, formatSeriesSummary } from './chartText';
import { formatCounts } from './countsText';
import { StepperRow } from './StepperRow';

const AdherencePlot = lazy(() => import('./AdherencePlot'));

const PLOT_HEIGHT = 76;
const OUTLINE_OFFSET = 4;

/** A tap selects a bar. Bars can be narrower than a finger, so two buttons then move the selection. */
export function AdherenceChart({ series }: { series: AdherenceSeries }): ReactNode {
  const { unit, range, bars } = series;
  const colors = useColors();
  const formatter = useFormatter();
  const widthRef = useRef(1);
  const [selectedRange, setSelectedRange] = useState<DateRange>();
  const selectedIndex = bars.findIndex(
    (bar) => bar.startDate === selectedRange?.startDate && bar.endDate === selectedRange.endDate,
  );
  const selectedBar = bars[selectedIndex];

  function formatBarCounts(bar: AdherenceBar): string {
    return bar === bars.at(-1) && unit !== 'day' && getCountedDoseCount(bar) === 0
      ? translateText('progress.noDosesYet')
      : formatCounts(bar);
  }

  function toggleSelection({ nativeEvent }: GestureResponderEvent): void {
    const barIndex = Math.floor((nativeEvent.locationX / widthRef.current) * bars.length);
    setSelectedRange(barIndex === selectedIndex ? undefined : bars[barIndex]);
  }

  return (
    <View style={styles.chart}>
      <View
        onLayout={({ nativeEvent }) => (widthRef.current = nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={toggleSelection}
      >
        <ChartFrame
          summary={formatSeriesSummary(series, formatter)}
          height={PLOT_HEIGHT}
          startLabel={formatAxisDate(range.startDate, unit, formatter)}
          endLabel={
            unit === 'month'
              ? formatAxisDate(range.endDate, unit, formatter)
              : translateText('common.relativeDate.standalone.today')
          }
        >
          <AdherencePlot bars={bars} />
        </ChartFrame>
        {selectedBar && (
          <View
            style={[
              styles.outline,
              {
                borderColor: colors.textPrimary,
                left: `${(100 * selectedIndex) / bars.length}%`,
                right: `${100 - (100 * (selectedIndex + 1)) / bars.length}%`,
              },
            ]}
          />
        )}
      </View>
      {selectedBar && (
        <StepperRow
          previousLabel={translateText(`progress.chart.previous.${unit}`)}
          nextLabel={translateText(`progress.chart.next.${unit}`)}
          hasPrevious={selectedIndex > 0}
          hasNext={selectedIndex < bars.length - 1}
          valueText={`${formatBarTitle(selectedBar, unit, formatter)}. ${formatBarCounts(selectedBar)}`}
          onStep={(offset) => setSelectedRange(bars[selectedIndex + offset])}
        >
          <AppText weight="medium">{formatBarTitle(selectedBar, unit, formatter)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatBarCounts(selectedBar)}
          </AppText>
        </StepperRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  outline: {
    position: 'absolute',
    top: -OUTLINE_OFFSET,
    height: PLOT_HEIGHT + 2 * OUTLINE_OFFSET,
    marginHorizontal: -OUTLINE_OFFSET / 2,
    borderWidth: 2,
    borderRadius: SPACING.sm,
    pointerEvents: 'none',
  },
});
