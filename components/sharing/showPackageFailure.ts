import { ContainerError } from '@/lib/core/crypto/containerError';
import { showWriteFailure } from '@/lib/hooks/showWriteFailure';
import { translateText } from '@/lib/i18n';

export function showPackageFailure(error: unknown): Promise<void> {
  return showWriteFailure(error, {
    title: translateText('sharing.follow.failed'),
    message: translateText(
      error instanceof ContainerError
        ? `sharing.follow.errors.${error.code}`
        : 'sharing.follow.failedMessage',
    ),
  });
}
