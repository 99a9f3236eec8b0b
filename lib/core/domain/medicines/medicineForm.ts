import { z } from 'zod';

import {
  createScheduleFormValues,
  createScheduleSchema,
  type ScheduleFormValues,
} from '@/lib/core/domain/schedules/scheduleForm';
import { createOptionalTextSchema } from '@/lib/core/domain/text/textSchema';
import type { TranslateText } from '@/lib/core/domain/text/translateText';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import type { LocalTime } from '@/lib/core/domain/time/localTime';

import {
  ALARM_TONES,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MEDICINE_FORMS,
  SNOOZE_MINUTES_OPTIONS,
  type SnoozeMinutes,
} from './medicine';
import type { MedicineDraft } from './medicineDraft';

const MAX_STRENGTH_LENGTH = 40;

export interface MedicineFormValues extends Omit<MedicineDraft, 'strength' | 'notes' | 'schedule'> {
  strength: string;
  notes: string;
  schedule: ScheduleFormValues;
}

/** It has no time: a prefilled one that the user overlooks would add a dose to every day. */
export function createBlankDraft(startDate: LocalDate, snoozeMinutes: SnoozeMinutes): MedicineDraft {
  return {
    name: '',
    strength: null,
    form: 'tablet',
    photoFileName: null,
    rxcui: null,
    notes: null,
    alarmEnabled: true,
    alarmTone: 1,
    snoozeMinutes,
    schedule: {
      kind: 'daily',
      times: [],
      weekdays: null,
      intervalDays: null,
      asNeededAmount: null,
      startDate,
      endDate: null,
    },
  };
}

export function createMedicineFormValues(draft: MedicineDraft): MedicineFormValues {
  return {
    ...draft,
    strength: draft.strength ?? '',
    notes: draft.notes ?? '',
    schedule: createScheduleFormValues(draft.schedule),
  };
}

export function createMedicineSchema(
  timesInUse: LocalTime[],
  translateText: TranslateText,
): z.ZodType<MedicineDraft, MedicineFormValues> {
  return z.object({
    name: createOptionalTextSchema(MAX_NAME_LENGTH, translateText).pipe(
      z.string(translateText('medicines.errors.nameRequired')),
    ),
    strength: createOptionalTextSchema(MAX_STRENGTH_LENGTH, translateText),
    form: z.enum(MEDICINE_FORMS),
    photoFileName: z.string().nullable(),
    rxcui: z.string().nullable(),
    notes: createOptionalTextSchema(MAX_NOTES_LENGTH, translateText, { isMultiline: true }),
    alarmEnabled: z.boolean(),
    alarmTone: z.literal(ALARM_TONES),
    snoozeMinutes: z.literal(SNOOZE_MINUTES_OPTIONS),
    schedule: createScheduleSchema(timesInUse, translateText),
  });
}
