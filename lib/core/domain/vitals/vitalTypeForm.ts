import { z } from 'zod';

import type { DisplayFormatter } from '@/lib/core/domain/text/displayFormatter';
import type { TextContext } from '@/lib/core/domain/text/textContext';
import { createOptionalTextSchema } from '@/lib/core/domain/text/textSchema';

import type { Vital } from './resolveVital';
import { createValueSchema, formatFieldText } from './valueSchema';
import {
  DECIMAL_COUNT_OPTIONS,
  type DecimalCount,
  isInRange,
  MAX_VITAL_NAME_LENGTH,
  MAX_VITAL_UNIT_LENGTH,
  UNBOUNDED_RANGE,
  type VitalType,
} from './vital';

const RANGE_NAMES = ['target', 'target2', 'allowed'] as const;
export type RangeName = (typeof RANGE_NAMES)[number];
type BoundName = `${RangeName}${'Min' | 'Max'}`;

export interface VitalTypeFormValues extends Record<BoundName | 'name' | 'unit', string> {
  decimalCount: DecimalCount;
}

function mapBounds<Result>(getResult: (boundName: BoundName) => Result): Record<BoundName, Result> {
  const boundNames = RANGE_NAMES.flatMap((rangeName) => [`${rangeName}Min`, `${rangeName}Max`] as const);
  const entries = boundNames.map((boundName) => [boundName, getResult(boundName)]);
  return Object.fromEntries(entries) as Record<BoundName, Result>;
}

export function createBlankVitalType(id: string): VitalType {
  const bounds = mapBounds(() => null);
  return { id, builtInKey: null, isEnabled: true, name: null, unit: null, decimalCount: 0, ...bounds };
}

export interface VitalTypeFormSource {
  type: VitalType;
  vital: Vital;
  /** The names of all other vitals, built-in ones included. */
  otherNames: string[];
}

export function createVitalTypeFormValues(
  { type, vital }: VitalTypeFormSource,
  formatter: DisplayFormatter,
): VitalTypeFormValues {
  return {
    name: type.name ?? '',
    unit: type.unit ?? '',
    decimalCount: type.decimalCount,
    ...mapBounds((boundName) => formatFieldText(type[boundName], vital.unit, formatter)),
  };
}

function normalizeName(name: string): string {
  return name.normalize('NFKC').toLowerCase();
}

export function createVitalTypeSchema(
  { type, vital, otherNames }: VitalTypeFormSource,
  context: TextContext,
): z.ZodType<VitalType, VitalTypeFormValues> {
  const { translateText } = context;

  function createBoundSchema(boundName: BoundName): z.ZodType<number | null, string> {
    // A custom vital's allowed range is part of this form, so it is checked after parsing.
    const fixedRanges = type.builtInKey ? vital.allowedRanges : [];
    const allowedRange = fixedRanges[boundName.startsWith('target2') ? 1 : 0] ?? UNBOUNDED_RANGE;
    return createValueSchema({ unit: vital.unit, allowedRange, storedValue: type[boundName] }, context);
  }

  return z
    .object({
      name: createOptionalTextSchema(MAX_VITAL_NAME_LENGTH, translateText)
        .refine(
          (name) => name !== null || type.builtInKey !== null,
          translateText('vitals.errors.nameRequired'),
        )
        .refine(
          (name) => name === null || !otherNames.map(normalizeName).includes(normalizeName(name)),
          translateText('vitals.errors.duplicateName'),
        ),
      unit: createOptionalTextSchema(MAX_VITAL_UNIT_LENGTH, translateText),
      decimalCount: z.literal(DECIMAL_COUNT_OPTIONS),
      ...mapBounds(createBoundSchema),
    })
    .superRefine((fields, { addIssue }) => {
      for (const rangeName of RANGE_NAMES) {
        if ((fields[`${rangeName}Min`] ?? -Infinity) > (fields[`${rangeName}Max`] ?? Infinity)) {
          const message = translateText('vitals.errors.rangeOrder');
          addIssue({ code: 'custom', path: [`${rangeName}Max`], message });
        }
      }
      for (const boundName of ['targetMin', 'targetMax'] as const) {
        const bound = fields[boundName];
        if (bound !== null && !isInRange(bound, { min: fields.allowedMin, max: fields.allowedMax })) {
          const message = translateText('vitals.errors.targetNotAllowed');
          addIssue({ code: 'custom', path: [boundName], message });
        }
      }
    })
    .transform((fields) => ({ ...type, ...fields }));
}
