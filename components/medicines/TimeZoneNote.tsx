import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { formatTimeZoneName } from '@/lib/core/domain/time/timeZoneName';
import { readTravelStatus } from '@/lib/core/usecases/travel/readTravelStatus';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';

/** Names the time zone of the schedules while it differs from the phone's. */
export function TimeZoneNote(): ReactNode {
  const travelStatus = useReadModel(readTravelStatus);
  if (!travelStatus) return null;
  return (
    <Banner
      variant="info"
      title={translateText('medicines.travel.title', {
        city: formatTimeZoneName(travelStatus.scheduleTimeZone),
      })}
      message={translateText('medicines.travel.message', {
        city: formatTimeZoneName(travelStatus.phoneTimeZone),
      })}
    />
  );
}
