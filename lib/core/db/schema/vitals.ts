import { sql } from 'drizzle-orm';
import { check, index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  BUILT_IN_VITAL_KEYS,
  DECIMAL_COUNT_OPTIONS,
  type DecimalCount,
  MAX_READING_NOTE_LENGTH,
  MAX_VITAL_NAME_LENGTH,
  MAX_VITAL_UNIT_LENGTH,
} from '@/lib/core/domain/vitals/vital';

import { hasLengthBetween, isOneOf } from './constraints';

/** The columns are documented on the `VitalType` type. */
export const vitalTypes = sqliteTable(
  'vital_types',
  {
    id: text('id').primaryKey(),
    builtInKey: text('built_in_key', { enum: BUILT_IN_VITAL_KEYS }),
    isEnabled: integer('is_enabled', { mode: 'boolean' }).notNull().default(true),
    targetMin: real('target_min'),
    targetMax: real('target_max'),
    target2Min: real('target2_min'),
    target2Max: real('target2_max'),
    name: text('name'),
    unit: text('unit'),
    decimalCount: integer('decimal_count').$type<DecimalCount>().notNull().default(0),
    allowedMin: real('allowed_min'),
    allowedMax: real('allowed_max'),
  },
  (table) => [
    check('vital_types_built_in_key', isOneOf(table.builtInKey, BUILT_IN_VITAL_KEYS)),
    check('vital_types_built_in_id', sql`${table.builtInKey} = ${table.id}`),
    check('vital_types_name', sql`(${table.builtInKey} is null) = (${table.name} is not null)`),
    check('vital_types_name_length', hasLengthBetween(table.name, 1, MAX_VITAL_NAME_LENGTH)),
    check('vital_types_unit_length', hasLengthBetween(table.unit, 1, MAX_VITAL_UNIT_LENGTH)),
    check('vital_types_decimal_count', isOneOf(table.decimalCount, DECIMAL_COUNT_OPTIONS)),
    check('vital_types_target_order', sql`${table.targetMin} <= ${table.targetMax}`),
    check('vital_types_target2_order', sql`${table.target2Min} <= ${table.target2Max}`),
    check('vital_types_allowed_order', sql`${table.allowedMin} <= ${table.allowedMax}`),
  ],
);

/** The columns are documented on the `VitalReading` type. */
export const vitalReadings = sqliteTable(
  'vital_readings',
  {
    id: text('id').primaryKey(),
    typeId: text('type_id')
      .notNull()
      .references(() => vitalTypes.id, { onDelete: 'cascade' }),
    value1: real('value1').notNull(),
    value2: real('value2'),
    takenAt: integer('taken_at').notNull(),
    timeZone: text('time_zone').notNull(),
    note: text('note'),
  },
  (table) => [
    index('vital_readings_type_taken_at').on(table.typeId, table.takenAt),
    check('vital_readings_value2', sql`(${table.typeId} = 'bloodPressure') = (${table.value2} is not null)`),
    check('vital_readings_note_length', hasLengthBetween(table.note, 1, MAX_READING_NOTE_LENGTH)),
  ],
);
