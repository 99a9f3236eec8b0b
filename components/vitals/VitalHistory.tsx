import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LongTitle } from '@/components/ui/LongTitle';
import { PeriodSelector } from '@/components/ui/PeriodSelector';
import { listContentStyle } from '@/components/ui/ScreenContainer';
import { Section } from '@/components/ui/Section';
import type { PeriodDays } from '@/lib/core/domain/time/period';
import { hasBound, type VitalReading } from '@/lib/core/domain/vitals/vital';
import type { VitalDetail } from '@/lib/core/usecases/vitals/readVitalDetail';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import { ReadingFigure } from './ReadingFigure';
import { ReadingRow } from './ReadingRow';
import { VitalChart } from './VitalChart';

interface VitalHistoryProps {
  detail: VitalDetail;
  latestReading: VitalReading;
  periodDays: PeriodDays;
  onChangePeriod: (periodDays: PeriodDays) => void;
  onShowEarlier: () => void;
}

export function VitalHistory({
  detail: { vital, dateRange, timeZone, chartReadings, listedReadings, hasEarlierReadings },
  latestReading,
  periodDays,
  onChangePeriod,
  onShowEarlier,
}: VitalHistoryProps): ReactNode {
  const today = dateRange.endDate;
  const hasTarget = vital.targets.some(hasBound);

  const header = (
    <View style={styles.header}>
      <LongTitle title={vital.name} />
      <ReadingFigure reading={latestReading} vital={vital} today={today} />
      <PeriodSelector value={periodDays} onChange={onChangePeriod} />
      <VitalChart
        vital={vital}
        readings={chartReadings}
        dateRange={dateRange}
        timeZone={timeZone}
        today={today}
      />
      <Button
        variant={hasTarget ? 'text' : 'secondary'}
        label={translateText(hasTarget ? 'vitals.detail.changeTarget' : 'vitals.detail.setTarget')}
        onPress={() => router.navigate(`/vitals/types/${vital.id}`)}
      />
      {listedReadings.length > 0 && <Section title={translateText('vitals.detail.readings')} />}
    </View>
  );

  return (
    <FlashList
      data={listedReadings}
      // With IDs as keys, a new reading is mounted last, so the focus order differs from the visual order.
      keyExtractor={(_reading, index) => String(index)}
      renderItem={({ item }) => (
        <ReadingRow
          reading={item}
          vital={vital}
          today={today}
          onPress={() => router.navigate(`/vitals/readings/${item.id}`)}
        />
      )}
      // By default the list scrolls to keep its former first row in place when a reading is added.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={listContentStyle}
      ListHeaderComponent={header}
      ListFooterComponent={
        hasEarlierReadings ? (
          <Button
            variant="text"
            label={translateText('vitals.detail.showEarlier')}
            onPress={onShowEarlier}
            style={styles.footer}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  footer: { marginTop: SPACING.sm },
});
