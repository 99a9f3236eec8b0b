import { deleteAllData } from '@/lib/core/usecases/storage/deleteAllData';
import { translateText } from '@/lib/i18n';

import { requestChoice, requestConfirmation } from './prompts';
import { showWriteFailure } from './showWriteFailure';
import { useServices } from './useAppContext';
import { useRestartRuntime } from './useRestartRuntime';

async function confirmDeletion(): Promise<boolean> {
  const text = translateText('storage.deleteAll', { returnObjects: true });
  const { title, message } = text;
  if (
    !(await requestConfirmation({
      title,
      message,
      confirmLabel: translateText('common.continue'),
      isDestructive: true,
    }))
  )
    return false;
  // "Keep my data" appears where "Continue" was, so a double tap deletes nothing.
  const choice = await requestChoice({
    title: text.finalTitle,
    message: text.finalMessage,
    choices: [
      { value: 'delete', label: text.confirm, variant: 'destructive' },
      { value: 'keep', label: text.keep },
    ],
  });
  return choice === 'delete';
}

/** Returns a function that asks twice, deletes everything and starts the app as a fresh install. */
export function useDeleteAllData(): () => Promise<void> {
  const services = useServices();
  const restartRuntime = useRestartRuntime();
  return async () => {
    if (!(await confirmDeletion())) return;
    await restartRuntime(() => deleteAllData(services)).catch((error: unknown) =>
      showWriteFailure(error, translateText('storage.deleteAll.failed', { returnObjects: true })),
    );
  };
}
