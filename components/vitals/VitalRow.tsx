import { router } from 'expo-router';
import { lazy, type ReactNode, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { formatRelativeInstant } from '@/lib/core/domain/text/formatRelativeInstant';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import { formatReadingValues } from '@/lib/core/domain/vitals/formatVital';
import { isReadingOutsideTarget, type Vital } from '@/lib/core/domain/vitals/resolveVital';
import type { VitalReading } from '@/lib/core/domain/vitals/vital';
import { useFormatter } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import { OutsideTargetLabel } from './OutsideTargetLabel';

const Sparkline = lazy(() => import('./Sparkline'));

const SPARKLINE_SIZE = { width: 96, height: 36 };

interface VitalRowProps {
  vital: Vital;
  /** Oldest first. */
  recentReadings: VitalReading[];
  today: LocalDate;
}

export function VitalRow({ vital, recentReadings, today }: VitalRowProps): ReactNode {
  const formatter = useFormatter();
  const latestReading = recentReadings.at(-1);
  const openVital = (): void => router.navigate(`/vitals/${vital.id}`);
  if (!latestReading) {
    return <ListRow title={vital.name} subtitle={translateText('vitals.noReadings')} onPress={openVital} />;
  }

  return (
    <ListRow title={vital.name} onPress={openVital}>
      <View style={styles.line}>
        <View style={styles.value}>
          <AppText variant="title" weight="medium">
            {formatReadingValues(latestReading, vital.unit, formatter)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {vital.unit.symbol}
          </AppText>
        </View>
        {recentReadings.length > 1 && (
          <View aria-hidden style={styles.sparkline}>
            <Suspense>
              <Sparkline readings={recentReadings} {...SPARKLINE_SIZE} />
            </Suspense>
          </View>
        )}
      </View>
      <View style={styles.line}>
        <AppText variant="caption" color="textSecondary">
          {formatRelativeInstant(latestReading.takenAt, latestReading.timeZone, today, {
            formatter,
            translateText,
          })}
        </AppText>
        {isReadingOutsideTarget(latestReading, vital) && <OutsideTargetLabel />}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    paddingBottom: 2,
  },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
    maxWidth: '100%',
  },
  sparkline: { ...SPARKLINE_SIZE, pointerEvents: 'none' },
});
