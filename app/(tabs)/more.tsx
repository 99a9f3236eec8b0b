import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LinkRow } from '@/components/ui/LinkRow';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { translateText } from '@/lib/i18n';

export default function MoreScreen(): ReactNode {
  return (
    <ScreenContainer isTab title={translateText('navigation.more')}>
      <View>
        <LinkRow
          href="/reports"
          icon="document-text-outline"
          title={translateText('report.title')}
          subtitle={translateText('report.summary')}
        />
        <LinkRow
          href="/sharing"
          icon="people-outline"
          title={translateText('sharing.title')}
          subtitle={translateText('sharing.summary')}
        />
        <LinkRow
          href="/reminder-check"
          icon="alarm-outline"
          title={translateText('reminders.check.title')}
          subtitle={translateText('reminders.check.summary')}
        />
        <LinkRow
          href="/settings"
          icon="settings-outline"
          title={translateText('settings.title')}
          subtitle={translateText('settings.summary')}
        />
      </View>
    </ScreenContainer>
  );
}
