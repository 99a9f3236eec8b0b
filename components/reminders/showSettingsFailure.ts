import { showMessage } from '@/lib/hooks/prompts';
import { translateText } from '@/lib/i18n';

export function showSettingsFailure(): Promise<void> {
  return showMessage({
    title: translateText('reminders.settingsFailed.title'),
    message: translateText('reminders.settingsFailed.message'),
  });
}
