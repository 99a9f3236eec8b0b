import { z } from 'zod';

import { createOptionalTextSchema } from '@/lib/core/domain/text/textSchema';
import type { TranslateText } from '@/lib/core/domain/text/translateText';
import { PERIOD_DAYS_OPTIONS, type PeriodDays } from '@/lib/core/domain/time/period';

export const MAX_LABEL_LENGTH = 80;

export interface ShareProfileDraft {
  /** Random. Packages carry it, so that the follower's app can tell two senders with one name apart. */
  id: string;
  /** Never leaves the phone in a package. */
  followerLabel: string;
  /** The package's `label`. */
  patientName: string;
  /** Both lists can contain the ids of deleted records, which match nothing. */
  medicineIds: string[];
  vitalTypeIds: string[];
  periodDays: PeriodDays;
}

export interface ShareProfile extends ShareProfileDraft {
  passcode: string;
  /** The user has noted `passcode`, so it is never shown again. */
  isPasscodeConfirmed: boolean;
  /** When a package last went to the share sheet, which does not report whether it was sent. */
  lastSentAt: number | null;
}

export function createShareProfileSchema(
  translateText: TranslateText,
): z.ZodType<ShareProfileDraft, ShareProfileDraft> {
  const createLabelSchema = (fieldName: 'followerLabel' | 'patientName'): z.ZodType<string, string> =>
    createOptionalTextSchema(MAX_LABEL_LENGTH, translateText).pipe(
      z.string(translateText(`sharing.form.${fieldName}.required`)),
    );
  return z.object({
    id: z.string(),
    followerLabel: createLabelSchema('followerLabel'),
    patientName: createLabelSchema('patientName'),
    medicineIds: z.array(z.string()),
    vitalTypeIds: z.array(z.string()),
    periodDays: z.literal(PERIOD_DAYS_OPTIONS),
  });
}
