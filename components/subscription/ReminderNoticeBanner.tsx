import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { stopReminders } from '@/lib/core/usecases/subscription/entitlementState';
import type { ReminderNotice } from '@/lib/core/usecases/subscription/readSubscriptionNotices';
import { requestConfirmation } from '@/lib/hooks/prompts';
import { useCommand } from '@/lib/hooks/useCommand';
import { translateText } from '@/lib/i18n';

/** Tells a user on the Paywall what happens to their reminders. */
export function ReminderNoticeBanner({ notice }: { notice: ReminderNotice }): ReactNode {
  const runStopReminders = useCommand(stopReminders);
  const areRemindersRunning = notice.kind === 'unaffected' || notice.kind === 'continuing';

  async function confirmStopReminders(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translateText('subscription.reminders.stopPrompt.title'),
      message: translateText('subscription.reminders.stopPrompt.message'),
      confirmLabel: translateText('subscription.reminders.stop'),
      cancelLabel: translateText('subscription.reminders.stopPrompt.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await runStopReminders();
  }

  return (
    <Banner
      variant={notice.kind === 'unaffected' ? 'info' : 'warning'}
      title={
        'endTime' in notice
          ? translateText(`subscription.reminders.${notice.kind}`, { endTime: notice.endTime })
          : translateText(`subscription.reminders.${notice.kind}`)
      }
      message={translateText(`subscription.reminders.${areRemindersRunning ? 'loggingHint' : 'resumeHint'}`)}
    >
      {notice.kind === 'continuing' && (
        <Button
          variant="text"
          label={translateText('subscription.reminders.stop')}
          onPress={confirmStopReminders}
        />
      )}
    </Banner>
  );
}
