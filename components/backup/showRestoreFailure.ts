import { ContainerError } from '@/lib/core/crypto/containerError';
import { showWriteFailure } from '@/lib/hooks/showWriteFailure';
import { translateText } from '@/lib/i18n';

export function showRestoreFailure(error: unknown): Promise<void> {
  return showWriteFailure(error, {
    title: translateText('restore.failed.title'),
    message: translateText(
      error instanceof ContainerError ? `restore.errors.${error.code}` : 'restore.failed.message',
    ),
  });
}
