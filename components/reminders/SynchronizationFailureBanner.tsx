import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';

export function SynchronizationFailureBanner(): ReactNode {
  const { synchronizer } = useRuntime();
  return (
    <Banner
      title={translateText('reminders.failure.title')}
      message={translateText('reminders.failure.message')}
    >
      <Button label={translateText('common.tryAgain')} onPress={synchronizer.synchronize} showsProgress />
    </Banner>
  );
}
