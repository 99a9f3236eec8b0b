/** The single chunk inside a share package's container. See docs/file-formats.md. */
import { z } from 'zod';

import { ContainerError } from '@/lib/core/crypto/containerError';
import { type Bytes, encodeUtf8 } from '@/lib/core/domain/bytes';
import { SHARED_DOSE_STATES, type SharePackage } from '@/lib/core/domain/sharing/sharePackage';
import { MAX_LABEL_LENGTH } from '@/lib/core/domain/sharing/shareProfile';
import { normalizeText } from '@/lib/core/domain/text/textSchema';
import { PERIOD_DAYS_OPTIONS } from '@/lib/core/domain/time/period';
import { MAX_INTEGER_DIGIT_COUNT } from '@/lib/core/domain/vitals/parseDecimal';
import { MAX_VITAL_NAME_LENGTH, MAX_VITAL_UNIT_LENGTH } from '@/lib/core/domain/vitals/vital';

import { parseJsonChunk } from './jsonChunk';

const PACKAGE_VERSION = 1;
/** Doses and readings together. */
const MAX_RECORD_COUNT = 20_000;
const MAX_DOSE_TEXT_LENGTH = 200;

/** The lengths count code points, as the forms do. */
function createTextSchema(minLength: number, maxLength: number): z.ZodType<string> {
  return z
    .string()
    .max(2 * maxLength)
    .transform((text) => normalizeText(text))
    .refine((text) => text.length >= minLength && [...text].length <= maxLength);
}

/** In the years 2000 to 2999, with or without seconds. */
const timestampSchema = z
  .string()
  .max(35)
  .startsWith('2')
  .pipe(
    z.union([
      z.iso.datetime({ offset: true }),
      z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
    ]),
  );
const valueSchema = z.number().refine((value) => Math.abs(value) < 10 ** MAX_INTEGER_DIGIT_COUNT);

const doseSchema = z
  .object({
    med: createTextSchema(1, MAX_DOSE_TEXT_LENGTH),
    at: timestampSchema,
    state: z.enum(SHARED_DOSE_STATES),
    takenAt: timestampSchema.optional(),
    amount: createTextSchema(0, MAX_DOSE_TEXT_LENGTH).optional(),
    asNeeded: z.boolean().optional(),
  })
  .refine(({ state, takenAt, asNeeded }) => state === 'taken' || !(takenAt || asNeeded));

const readingSchema = z.object({
  type: createTextSchema(1, MAX_VITAL_NAME_LENGTH),
  key: z.string().max(MAX_VITAL_NAME_LENGTH).optional(),
  unit: createTextSchema(0, MAX_VITAL_UNIT_LENGTH),
  v1: valueSchema,
  v2: valueSchema.optional(),
  at: timestampSchema,
});

/** Drops unknown fields. */
export const sharePackageSchema: z.ZodType<SharePackage> = z.object({
  profileId: z.uuid(),
  created: timestampSchema,
  label: createTextSchema(1, MAX_LABEL_LENGTH),
  periodDays: z.literal(PERIOD_DAYS_OPTIONS),
  doses: z.array(doseSchema),
  vitals: z.array(readingSchema),
});

const lengthSchema = z
  .unknown()
  .optional()
  .transform((value) => (Array.isArray(value) ? value.length : 0));
/** Reads what is checked before any record is validated. */
const envelopeSchema = z.object({ v: z.int().positive(), doses: lengthSchema, vitals: lengthSchema });

function assertRecordCount(recordCount: number): void {
  if (recordCount > MAX_RECORD_COUNT) {
    throw new ContainerError(
      'tooLarge',
      `recordCount must be at most ${MAX_RECORD_COUNT}, received ${recordCount}`,
    );
  }
}

/** Throws `ContainerError` for more records than `parseSharePackage` accepts. */
export function encodeSharePackage(sharePackage: SharePackage): Bytes {
  assertRecordCount(sharePackage.doses.length + sharePackage.vitals.length);
  return encodeUtf8(JSON.stringify({ v: PACKAGE_VERSION, ...sharePackage }));
}

/** Throws `ContainerError`. */
export function parseSharePackage(chunk: Bytes): SharePackage {
  const envelope = parseJsonChunk(chunk, envelopeSchema.parse);
  if (envelope.v > PACKAGE_VERSION) {
    throw new ContainerError('newerVersion', `v must be at most ${PACKAGE_VERSION}, found ${envelope.v}`);
  }
  assertRecordCount(envelope.doses + envelope.vitals);
  return parseJsonChunk(chunk, sharePackageSchema.parse);
}
