import { getStorageErrorCode } from '@/lib/core/db/storageError';
import { translateText } from '@/lib/i18n';

import { showMessage } from './prompts';

/** Shows `defaultText` unless the disk is full. The error's own text is never shown: it can quote records. */
export function showWriteFailure(
  error: unknown,
  defaultText: { title: string; message: string },
): Promise<void> {
  const isDiskFull = getStorageErrorCode(error) === 'diskFull';
  return showMessage(
    isDiskFull ? { ...defaultText, message: translateText('storage.diskFull') } : defaultText,
  );
}
