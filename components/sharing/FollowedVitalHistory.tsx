import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { FactRow } from '@/components/progress/FactRow';
import { Figure } from '@/components/ui/Figure';
import { LongTitle } from '@/components/ui/LongTitle';
import { listContentStyle } from '@/components/ui/ScreenContainer';
import { Section } from '@/components/ui/Section';
import { ReadingRow } from '@/components/vitals/ReadingRow';
import { VitalChart } from '@/components/vitals/VitalChart';
import { type FollowedVital, listChartReadings } from '@/lib/core/domain/sharing/followedVitals';
import { DISPLAY_TIME_ZONE } from '@/lib/core/domain/sharing/timestamp';
import { formatRelativeInstant } from '@/lib/core/domain/text/formatRelativeInstant';
import { formatReadingValues } from '@/lib/core/domain/vitals/formatVital';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import type { FollowedPersonView } from './useFollowedPerson';

interface FollowedVitalHistoryProps extends FollowedVital {
  person: FollowedPersonView;
}

export function FollowedVitalHistory({
  person,
  vital,
  latestReading,
  readings,
}: FollowedVitalHistoryProps): ReactNode {
  const { context } = useRuntime();
  const { name, packageDateText, today } = person;
  const { dateRange } = person.content;
  const chartReadings = useMemo(() => listChartReadings(readings, dateRange), [readings, dateRange]);

  const header = (
    <View style={{ gap: SPACING.md }}>
      <LongTitle title={vital.name} />
      <FactRow icon="person-outline" text={`${name} · ${packageDateText}`} />
      <Figure
        value={formatReadingValues(latestReading, vital.unit, context.formatter)}
        unit={vital.unit.symbol}
        captions={[formatRelativeInstant(latestReading.takenAt, latestReading.timeZone, today, context)]}
      />
      <VitalChart
        vital={vital}
        readings={chartReadings}
        dateRange={dateRange}
        timeZone={DISPLAY_TIME_ZONE}
        today={today}
      />
      <Section title={translateText('vitals.detail.readings')} />
    </View>
  );

  return (
    <FlashList
      data={readings}
      renderItem={({ item }) => <ReadingRow reading={item} vital={vital} today={today} />}
      tabIndex={0}
      contentContainerStyle={listContentStyle}
      ListHeaderComponent={header}
    />
  );
}
