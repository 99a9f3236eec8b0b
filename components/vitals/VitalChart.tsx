import { lazy, type ReactNode, Suspense, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartFrame } from '@/components/charts/ChartFrame';
import { AppText } from '@/components/ui/AppText';
import { toInstantRange } from '@/lib/core/domain/time/instantRange';
import type { DateRange, LocalDate } from '@/lib/core/domain/time/localDate';
import type { TimeZone } from '@/lib/core/domain/time/wallTime';
import { buildChartModel, type ChartReading } from '@/lib/core/domain/vitals/chartModel';
import { formatRanges, summarizeReadings } from '@/lib/core/domain/vitals/formatVital';
import type { Vital } from '@/lib/core/domain/vitals/resolveVital';
import { useFormatter } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';
import { BORDER_RADIUS, SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

import { OutsideTargetLabel } from './OutsideTargetLabel';

const VitalPlot = lazy(() => import('./VitalPlot'));

const CHART_HEIGHT = 224;
const TICK_LABEL_HEIGHT = 28;

interface VitalChartProps {
  vital: Vital;
  /** The readings in `dateRange`, oldest first. */
  readings: readonly ChartReading[];
  dateRange: DateRange;
  timeZone: TimeZone;
  today: LocalDate;
}

export function VitalChart({ vital, readings, dateRange, timeZone, today }: VitalChartProps): ReactNode {
  const colors = useColors();
  const formatter = useFormatter();
  const [axisWidth, setAxisWidth] = useState(0);
  const model = useMemo(
    () => (readings.length > 0 ? buildChartModel(vital, readings, formatter) : null),
    [vital, readings, formatter],
  );
  const startDate = formatter.formatDate(dateRange.startDate, 'short');
  const endDate = formatter.formatDate(dateRange.endDate, 'short');
  const targetText = formatRanges(vital.targets, vital.unit, formatter, translateText);

  return (
    <View style={styles.container}>
      {model ? (
        <ChartFrame
          summary={translateText('vitals.detail.chartSummary', {
            name: vital.name,
            startDate,
            endDate,
            summary: summarizeReadings(vital, readings, formatter, translateText),
          })}
          height={CHART_HEIGHT}
          startLabel={startDate}
          endLabel={dateRange.endDate === today ? formatter.formatRelativeDate(today, today) : endDate}
          axisInset={axisWidth + SPACING.sm}
        >
          <View style={styles.chart}>
            <View
              style={styles.valueAxis}
              onLayout={({ nativeEvent }) => setAxisWidth(nativeEvent.layout.width)}
            >
              {model.ticks.map(({ y, label }) => (
                <View key={y} style={styles.tick}>
                  <AppText variant="compactCaption" color="textSecondary">
                    {label}
                  </AppText>
                </View>
              ))}
            </View>
            <View style={styles.plot}>
              <Suspense>
                <VitalPlot
                  model={model}
                  verticalPadding={TICK_LABEL_HEIGHT / 2}
                  {...toInstantRange(dateRange, timeZone)}
                />
              </Suspense>
            </View>
          </View>
        </ChartFrame>
      ) : (
        <View style={[styles.emptyChart, { backgroundColor: colors.surface }]}>
          <AppText color="textSecondary" align="center">
            {translateText('vitals.detail.emptyPeriod', { date: startDate })}
          </AppText>
        </View>
      )}
      {targetText ? (
        <View style={styles.legend}>
          <AppText variant="caption" color="textSecondary">
            {translateText('vitals.detail.target', { range: targetText })}
          </AppText>
          {model?.series.some(({ points }) => points.some((point) => point.isOutsideTarget)) && (
            <OutsideTargetLabel />
          )}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  chart: { flex: 1, flexDirection: 'row' },
  valueAxis: { flexDirection: 'column-reverse', justifyContent: 'space-between' },
  tick: { height: TICK_LABEL_HEIGHT, justifyContent: 'center' },
  plot: { flex: 1 },
  emptyChart: {
    height: CHART_HEIGHT,
    justifyContent: 'center',
    padding: SPACING.lg,
    borderRadius: BORDER_RADIUS,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.lg },
});
