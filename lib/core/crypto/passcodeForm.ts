import { z } from 'zod';

import type { TranslateText } from '@/lib/core/domain/text/translateText';

import { isNumericPasscode, normalizePasscode, PASSCODE_DIGIT_COUNT } from './passcode';

export const MIN_PASSPHRASE_LENGTH = 12;

/** A `passcode` is generated; a `passphrase` is the user's own text. */
export type PasscodeKind = 'passcode' | 'passphrase';

interface PasscodeFormValues {
  passcode: string;
}

/** Its output is the normalized text. */
export function createPasscodeSchema(
  kind: PasscodeKind,
  translateText: TranslateText,
): z.ZodType<PasscodeFormValues, PasscodeFormValues> {
  const normalizedText = z.string().overwrite(normalizePasscode);
  return z.object({
    passcode:
      kind === 'passcode'
        ? normalizedText.refine(
            isNumericPasscode,
            translateText('passcode.invalidPasscode', { count: PASSCODE_DIGIT_COUNT }),
          )
        : normalizedText.min(
            MIN_PASSPHRASE_LENGTH,
            translateText('passcode.shortPassphrase', { count: MIN_PASSPHRASE_LENGTH }),
          ),
  });
}
