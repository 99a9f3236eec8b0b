import type { AdjustedDoseCounts } from '@/lib/core/usecases/doses/adjustRestoredDoses';
import { showMessage } from '@/lib/hooks/prompts';
import { translateText } from '@/lib/i18n';

export function showRestoreResult(
  { excludedCount, unconfirmedCount }: AdjustedDoseCounts,
  lockEnabled: boolean,
): Promise<void> {
  const paragraphs = [
    excludedCount > 0 && translateText('restore.done.excluded', { count: excludedCount }),
    unconfirmedCount > 0 && translateText('restore.done.unconfirmed', { count: unconfirmedCount }),
    translateText('restore.done.previousPhone'),
    !lockEnabled && translateText('restore.done.lockOff'),
  ];
  return showMessage({
    title: translateText('restore.done.title'),
    message: paragraphs.filter(Boolean).join('\n\n'),
  });
}
