import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { getWeekday } from '@/lib/core/domain/time/localDate';
import { formatTimeZoneName } from '@/lib/core/domain/time/timeZoneName';
import type { DaySummary } from '@/lib/core/domain/today/daySummary';
import { readTravelStatus } from '@/lib/core/usecases/travel/readTravelStatus';
import { useFormatter } from '@/lib/hooks/useAppContext';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';

/** Names the day that the ring counts, which during travel is the schedule's and not the phone's. */
export function TravelProgressLine({ summary }: { summary: DaySummary }): ReactNode {
  const { localDate, takenCount, scheduledCount } = summary;
  const { formatWeekday } = useFormatter();
  const travelStatus = useReadModel(readTravelStatus);
  if (!travelStatus || scheduledCount === 0) return null;

  return (
    <AppText variant="caption" color="textSecondary">
      {translateText('travel.progress', {
        takenCount,
        scheduledCount,
        weekday: formatWeekday(getWeekday(localDate), 'long'),
        city: formatTimeZoneName(travelStatus.scheduleTimeZone),
      })}
    </AppText>
  );
}
