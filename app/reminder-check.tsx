import type { ReactNode } from 'react';

import { ReminderChecklist } from '@/components/reminders/ReminderChecklist';
import { ReminderCheckSummary } from '@/components/reminders/ReminderCheckSummary';
import { TestAlarmButton } from '@/components/reminders/TestAlarmButton';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { translateText } from '@/lib/i18n';

export default function ReminderCheckScreen(): ReactNode {
  return (
    <ScreenContainer title={translateText('reminders.check.title')}>
      <ReminderCheckSummary />
      <ReminderChecklist />
      <TestAlarmButton />
    </ScreenContainer>
  );
}
