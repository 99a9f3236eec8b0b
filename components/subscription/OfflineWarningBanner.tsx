import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { readOfflineWarning } from '@/lib/core/usecases/subscription/readSubscriptionNotices';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';

export function OfflineWarningBanner(): ReactNode {
  const endTime = useReadModel(readOfflineWarning);
  if (endTime === null) return null;
  return (
    <Banner
      title={translateText('subscription.offlineWarning.title')}
      message={translateText('subscription.offlineWarning.message', { endTime })}
    />
  );
}
