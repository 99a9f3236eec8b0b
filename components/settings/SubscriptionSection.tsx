import type { ReactNode } from 'react';

import { useOpenStoreSettings } from '@/components/subscription/useOpenStoreSettings';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { translateText } from '@/lib/i18n';

export function SubscriptionSection(): ReactNode {
  const openStoreSettings = useOpenStoreSettings();
  return (
    <Section title={translateText('settings.subscription.title')}>
      <ListRow
        title={translateText('settings.subscription.manage')}
        subtitle={translateText('settings.subscription.manageHint')}
        trailingIcon={<Icon name="open-outline" color="textSecondary" size={20} />}
        onPress={openStoreSettings}
      />
    </Section>
  );
}
