import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { FactRow } from '@/components/ui/FactRow';
import { LongTitle } from '@/components/ui/LongTitle';
import { listContentStyle } from '@/components/ui/ScreenContainer';
import { Section } from '@/components/ui/Section';
import { ReadingFigure } from '@/components/vitals/ReadingFigure';
import { ReadingRow } from '@/components/vitals/ReadingRow';
import { VitalChart } from '@/components/vitals/VitalChart';
import { type FollowedVital, listChartReadings } from '@/lib/core/domain/sharing/followedVitals';
import { DISPLAY_TIME_ZONE } from '@/lib/core/domain/sharing/timestamp';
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
  const { name, packageDateText, today } = person;
  const { dateRange, hasOtherUtcOffset } = person.content;
  const chartReadings = useMemo(() => listChartReadings(readings, dateRange), [readings, dateRange]);

  const header = (
    <View style={{ gap: SPACING.md }}>
      <LongTitle title={vital.name} />
      <FactRow icon="person-outline" text={`${name} · ${packageDateText}`} />
      {hasOtherUtcOffset && (
        <FactRow icon="globe-outline" text={translateText('sharing.person.otherTimeZone')} />
      )}
      <ReadingFigure reading={latestReading} vital={vital} today={today} />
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
