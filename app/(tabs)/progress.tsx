import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MonthCalendar } from '@/components/progress/MonthCalendar';
import { PeriodOverview } from '@/components/progress/PeriodOverview';
import { YearTrend } from '@/components/progress/YearTrend';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkRow } from '@/components/ui/LinkRow';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { readProgressEmptyReason } from '@/lib/core/usecases/progress/readProgressEmptyReason';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';

export default function ProgressScreen(): ReactNode {
  const emptyReason = useReadModel(readProgressEmptyReason);
  return (
    <ScreenContainer isTab title={translateText('navigation.progress')}>
      {emptyReason ? (
        <EmptyState
          icon="stats-chart-outline"
          title={translateText(`progress.empty.${emptyReason}.title`)}
          message={translateText(`progress.empty.${emptyReason}.message`)}
        >
          <Button
            label={translateText('progress.empty.action')}
            variant={emptyReason === 'noMedicines' ? 'primary' : 'tonal'}
            onPress={() => router.navigate('/medicine/new')}
          />
        </EmptyState>
      ) : (
        <>
          <PeriodOverview>
            <MonthCalendar />
          </PeriodOverview>
          <YearTrend />
          <LinkRow
            href="/progress/method"
            icon="help-circle-outline"
            title={translateText('progress.method.title')}
          />
        </>
      )}
    </ScreenContainer>
  );
}
