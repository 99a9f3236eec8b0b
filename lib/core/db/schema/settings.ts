import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { SNOOZE_MINUTES_OPTIONS, type SnoozeMinutes } from '@/lib/core/domain/medicines/medicine';
import { CONCENTRATION_UNITS, TEMPERATURE_UNITS, WEIGHT_UNITS } from '@/lib/core/domain/settings';

import { isOneOf } from './constraints';

export const settings = sqliteTable(
  'settings',
  {
    id: integer('id').primaryKey(),
    scheduleTimeZone: text('schedule_time_zone').notNull(),
    declinedTimeZone: text('declined_time_zone'),
    defaultSnoozeMinutes: integer('default_snooze_minutes').$type<SnoozeMinutes>().notNull().default(10),
    repeatsEnabled: integer('repeats_enabled', { mode: 'boolean' }).notNull().default(true),
    hideMedicineNames: integer('hide_medicine_names', { mode: 'boolean' }).notNull().default(false),
    lockEnabled: integer('lock_enabled', { mode: 'boolean' }).notNull().default(false),
    concentrationUnit: text('concentration_unit', { enum: CONCENTRATION_UNITS }).notNull().default('mg/dL'),
    weightUnit: text('weight_unit', { enum: WEIGHT_UNITS }).notNull().default('kg'),
    temperatureUnit: text('temperature_unit', { enum: TEMPERATURE_UNITS }).notNull().default('°C'),
    disclaimerAcceptedAt: integer('disclaimer_accepted_at'),
    onboardingCompletedAt: integer('onboarding_completed_at'),
    lastBackupAt: integer('last_backup_at'),
  },
  (table) => [
    check('settings_single_row', sql`${table.id} = 1`),
    check('settings_default_snooze_minutes', isOneOf(table.defaultSnoozeMinutes, SNOOZE_MINUTES_OPTIONS)),
    check('settings_concentration_unit', isOneOf(table.concentrationUnit, CONCENTRATION_UNITS)),
    check('settings_weight_unit', isOneOf(table.weightUnit, WEIGHT_UNITS)),
    check('settings_temperature_unit', isOneOf(table.temperatureUnit, TEMPERATURE_UNITS)),
  ],
);
