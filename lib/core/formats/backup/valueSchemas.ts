/** Schemas of values as SQLite stores them. Ranges and relations are left to the database's constraints. */
import { z } from 'zod';

import { isNumericPasscode } from '@/lib/core/crypto/passcode';
import { MAX_TIMES_PER_DAY } from '@/lib/core/domain/schedules/schedule';
import { WEEKDAYS } from '@/lib/core/domain/time/localDate';
import { getUtcOffset } from '@/lib/core/domain/time/wallTime';
import { sharePackageSchema } from '@/lib/core/formats/sharePackage';

function createParsedTextSchema(parseText: (text: string) => unknown): z.ZodType {
  return z.string().refine((value) => {
    try {
      parseText(value);
      return true;
    } catch {
      return false;
    }
  });
}

function createJsonTextSchema(schema: z.ZodType): z.ZodType {
  return createParsedTextSchema((value) => schema.parse(JSON.parse(value)));
}

export const text = z.string();
export const integer = z.int();
export const real = z.number();
export const boolean = z.literal([0, 1]);
/** Bounded so that its date has a four-digit year in every time zone. */
export const instant = z.number().min(Date.parse('0000-02-01')).max(Date.parse('9999-12-01'));
export const localDate = z.iso.date();
export const localTime = z.iso.time({ precision: z.TimePrecision.Minute });
export const timeZone = createParsedTextSchema((name) => getUtcOffset(0, name));
export const weekdays = createJsonTextSchema(z.array(z.literal(WEEKDAYS)).min(1));
export const scheduledTimes = createJsonTextSchema(
  z
    .array(z.object({ time: localTime, amount: text.nullable(), instruction: text.nullable() }))
    .max(MAX_TIMES_PER_DAY),
);
export const idList = createJsonTextSchema(z.array(text));
export const passcode = text.refine(isNumericPasscode);
export const packageJson = createJsonTextSchema(sharePackageSchema);
