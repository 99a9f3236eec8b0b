import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { showMessage } from '@/lib/hooks/prompts';
import { useServices } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';

export function SubscriptionSection(): ReactNode {
  const { entitlements } = useServices();

  function openStoreSettings(): void {
    entitlements
      .openSettings()
      .catch(() => showMessage(translateText('settings.subscription.openFailed', { returnObjects: true })));
  }

  return (
    <Section title={translateText('settings.subscription.title')}>
      <ListRow
        title={translateText('settings.subscription.manage')}
        subtitle={translateText('settings.subscription.manageHint')}
        trailing={<Icon name="open-outline" color="textSecondary" size={20} />}
        onPress={openStoreSettings}
      />
    </Section>
  );
}
