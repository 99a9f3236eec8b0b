import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCounts } from '@/components/progress/countsText';
import { DayDoseList } from '@/components/progress/DayDoseList';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { LongTitle } from '@/components/ui/LongTitle';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { readDayDoses } from '@/lib/core/usecases/progress/readDayDoses';
import { useFormatter } from '@/lib/hooks/useAppContext';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';

export default function DayDosesScreen(): ReactNode {
  const { date } = useLocalSearchParams<{ date: string }>();
  const day = useReadModel(readDayDoses, date);
  const formatter = useFormatter();
  if (!day) return <NotFoundScreen />;
  const { today, counts, records, asNeededDoses } = day;
  const title = formatter.formatLongDate(date, today);

  if (records.length + asNeededDoses.length === 0) {
    return (
      <ScreenContainer title={title}>
        <EmptyState
          icon="calendar-clear-outline"
          title={translateText('progress.day.empty.title')}
          message={translateText('progress.day.empty.message')}
        />
      </ScreenContainer>
    );
  }

  const header = (
    <>
      <LongTitle title={title} />
      {counts && (
        <View>
          <LiveRegion message={formatCounts(counts)} isInitiallySilent>
            <AppText weight="medium">{formatCounts(counts)}</AppText>
          </LiveRegion>
          {records.some((record) => !record.isUpcoming) && (
            <AppText variant="caption" color="textSecondary">
              {translateText('progress.day.correctionHint')}
            </AppText>
          )}
        </View>
      )}
    </>
  );
  return (
    <ScreenContainer title={title} isScrollable={false}>
      <DayDoseList day={day} header={header} />
    </ScreenContainer>
  );
}
