import { z } from 'zod';

import type { DisplayFormatter } from '@/lib/core/domain/text/displayFormatter';
import type { TextContext } from '@/lib/core/domain/text/textContext';
import { createOptionalTextSchema } from '@/lib/core/domain/text/textSchema';
import { resolveEditedInstant } from '@/lib/core/domain/time/resolveEditedInstant';
import { toWallTime, type WallTime } from '@/lib/core/domain/time/wallTime';

import { hasTwoValues, type Vital } from './resolveVital';
import { toDisplayValue } from './units';
import { createValueSchema, formatFieldText } from './valueSchema';
import { MAX_READING_NOTE_LENGTH, UNBOUNDED_RANGE, type VitalReading } from './vital';

/** A stored reading, or a new one that has its id and default time but no value yet. */
export interface ReadingDraft extends Omit<VitalReading, 'value1'> {
  value1: number | null;
}

export interface ReadingFormValues {
  value1: string;
  value2: string;
  takenAt: WallTime;
  note: string;
}

export function createReadingFormValues(
  draft: ReadingDraft,
  { unit }: Vital,
  formatter: DisplayFormatter,
): ReadingFormValues {
  return {
    value1: formatFieldText(draft.value1, unit, formatter),
    value2: formatFieldText(draft.value2, unit, formatter),
    takenAt: toWallTime(draft.takenAt, draft.timeZone),
    note: draft.note ?? '',
  };
}

/** Reads text such as "120/80" in `value1` as both values, unless `value2` contradicts it. */
function splitValuePair(values: ReadingFormValues): ReadingFormValues {
  const [value1, value2, ...otherParts] = values.value1.split('/').map((part) => part.trim());
  const isPair = value1 && value2 && otherParts.length === 0 && ['', value2].includes(values.value2.trim());
  return isPair ? { ...values, value1, value2 } : values;
}

interface ReadingSchemaOptions extends TextContext {
  draft: ReadingDraft;
  vital: Vital;
  /** The unit in which the values are typed. It is one of `vital.units`. */
  unit: Vital['unit'];
  getTime: () => number;
}

export function createReadingSchema(
  options: ReadingSchemaOptions,
): z.ZodType<VitalReading, ReadingFormValues> {
  const { draft, vital, unit, getTime, translateText } = options;

  function createRequiredValueSchema(
    valueIndex: number,
    draftValue: number | null,
  ): z.ZodType<number, string> {
    const allowedRange = vital.allowedRanges[valueIndex] ?? UNBOUNDED_RANGE;
    // Selecting another unit corrects the unit of the typed number, so the stored value no longer applies.
    const storedValue = unit.symbol === vital.unit.symbol ? draftValue : null;
    return createValueSchema({ unit, allowedRange, storedValue }, options).pipe(
      z.number(translateText('vitals.errors.valueRequired')),
    );
  }

  const fieldsSchema = z.object({
    value1: createRequiredValueSchema(0, draft.value1),
    value2: hasTwoValues(vital)
      ? createRequiredValueSchema(1, draft.value2)
      : z.string().transform(() => null),
    takenAt: z
      .object({ localDate: z.string(), localTime: z.string() })
      .transform((wallTime) => resolveEditedInstant(wallTime, draft.takenAt, draft.timeZone))
      .refine(
        (takenAt) => takenAt === draft.takenAt || takenAt <= getTime(),
        translateText('common.futureTime'),
      ),
    note: createOptionalTextSchema(MAX_READING_NOTE_LENGTH, translateText, { isMultiline: true }),
  });

  return z
    .transform((values: ReadingFormValues) => (hasTwoValues(vital) ? splitValuePair(values) : values))
    .pipe(fieldsSchema)
    .refine(
      ({ value1, value2 }) => value2 === null || toDisplayValue(value2, unit) < toDisplayValue(value1, unit),
      {
        path: ['value2'],
        error: translateText('vitals.errors.diastolicOrder'),
      },
    )
    .transform((fields) => ({ ...fields, id: draft.id, typeId: vital.id, timeZone: draft.timeZone }));
}
