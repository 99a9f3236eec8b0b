import { type ReactNode, useState } from 'react';

import { TonePicker } from '@/components/reminders/TonePicker';
import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { translateText } from '@/lib/i18n';

export function TonePreviewRow(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { title, subtitle, hint } = translateText('settings.reminders.tones', { returnObjects: true });
  return (
    <>
      <ListRow title={title} subtitle={subtitle} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title={title} onDismiss={() => setIsOpen(false)}>
          <AppText color="textSecondary">{hint}</AppText>
          <TonePicker />
        </Dialog>
      )}
    </>
  );
}
