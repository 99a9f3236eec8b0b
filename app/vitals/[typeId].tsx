import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { VitalHistory } from '@/components/vitals/VitalHistory';
import type { PeriodDays } from '@/lib/core/domain/time/period';
import { readVitalDetail } from '@/lib/core/usecases/vitals/readVitalDetail';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';

const EARLIER_READINGS_PAGE_SIZE = 100;

export default function VitalScreen(): ReactNode {
  const { typeId } = useLocalSearchParams<{ typeId: string }>();
  const [periodDays, setPeriodDays] = useState<PeriodDays>(30);
  const [earlierReadingCount, setEarlierReadingCount] = useState(0);
  const detail = useReadModel(readVitalDetail, typeId, periodDays, earlierReadingCount);
  if (!detail) return <NotFoundScreen />;

  const addLabel = translateText('vitals.addReading');
  const addReading = (): void => router.navigate({ pathname: '/vitals/readings/new', params: { typeId } });

  function changePeriod(selectedPeriodDays: PeriodDays): void {
    setPeriodDays(selectedPeriodDays);
    setEarlierReadingCount(0);
  }

  if (!detail.latestReading) {
    return (
      <ScreenContainer title={detail.vital.name}>
        <EmptyState
          icon="analytics-outline"
          title={translateText('vitals.noReadings')}
          message={translateText('vitals.detail.emptyMessage')}
        >
          <Button label={addLabel} onPress={addReading} />
        </EmptyState>
      </ScreenContainer>
    );
  }

  return (
    <ScreenContainer
      title={detail.vital.name}
      isScrollable={false}
      headerAction={
        <Button
          variant="text"
          label={translateText('common.add')}
          accessibilityLabel={addLabel}
          onPress={addReading}
        />
      }
    >
      <VitalHistory
        detail={detail}
        latestReading={detail.latestReading}
        periodDays={periodDays}
        onChangePeriod={changePeriod}
        onShowEarlier={() => setEarlierReadingCount(earlierReadingCount + EARLIER_READINGS_PAGE_SIZE)}
      />
    </ScreenContainer>
  );
}
