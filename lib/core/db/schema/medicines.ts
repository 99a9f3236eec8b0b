import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  ALARM_TONES,
  type AlarmTone,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MEDICINE_FORMS,
  MEDICINE_STATUSES,
  SNOOZE_MINUTES_OPTIONS,
  type SnoozeMinutes,
} from '@/lib/core/domain/medicines/medicine';

import { hasLengthBetween, isOneOf } from './constraints';

export const medicines = sqliteTable(
  'medicines',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    strength: text('strength'),
    form: text('form', { enum: MEDICINE_FORMS }).notNull(),
    photoFileName: text('photo_file_name'),
    rxcui: text('rxcui'),
    notes: text('notes'),
    status: text('status', { enum: MEDICINE_STATUSES }).notNull(),
    alarmEnabled: integer('alarm_enabled', { mode: 'boolean' }).notNull(),
    alarmTone: integer('alarm_tone').$type<AlarmTone>().notNull(),
    snoozeMinutes: integer('snooze_minutes').$type<SnoozeMinutes>().notNull(),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [
    check('medicines_name_length', hasLengthBetween(table.name, 1, MAX_NAME_LENGTH)),
    check('medicines_notes_length', hasLengthBetween(table.notes, 1, MAX_NOTES_LENGTH)),
    check('medicines_form', isOneOf(table.form, MEDICINE_FORMS)),
    check('medicines_status', isOneOf(table.status, MEDICINE_STATUSES)),
    check('medicines_alarm_tone', isOneOf(table.alarmTone, ALARM_TONES)),
    check('medicines_snooze_minutes', isOneOf(table.snoozeMinutes, SNOOZE_MINUTES_OPTIONS)),
  ],
);
