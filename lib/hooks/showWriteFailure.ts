import { getStorageErrorCode } from '@/lib/core/db/storageError';
import { translateText } from '@/lib/i18n';

import { showMessage } from './prompts';

/** Shows `text`, with the cause when it is known. The error's own text is never shown: it can quote records. */
export function showWriteFailure(error: unknown, text: { title: string; message: string }): Promise<void> {
  const code = getStorageErrorCode(error);
  const hasKnownCause = code === 'diskFull' || code === 'corruptFile';
  return showMessage(hasKnownCause ? { ...text, message: translateText(`storage.${code}`) } : text);
}
