import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MAX_LABEL_LENGTH } from '@/lib/core/domain/sharing/shareProfile';
import { PERIOD_DAYS_OPTIONS, type PeriodDays } from '@/lib/core/domain/time/period';

import { hasLengthBetween, isOneOf } from './constraints';

/** The columns are documented on the `ShareProfile` type. */
export const shareProfiles = sqliteTable(
  'share_profiles',
  {
    id: text('id').primaryKey(),
    followerLabel: text('follower_label').notNull(),
    patientName: text('patient_name').notNull(),
    medicineIds: text('medicine_ids', { mode: 'json' }).$type<string[]>().notNull(),
    vitalTypeIds: text('vital_type_ids', { mode: 'json' }).$type<string[]>().notNull(),
    periodDays: integer('period_days').$type<PeriodDays>().notNull(),
    passcode: text('passcode').notNull(),
    isPasscodeConfirmed: integer('is_passcode_confirmed', { mode: 'boolean' }).notNull().default(false),
    lastSentAt: integer('last_sent_at'),
  },
  (table) => [
    check('share_profiles_follower_label_length', hasLengthBetween(table.followerLabel, 1, MAX_LABEL_LENGTH)),
    check('share_profiles_patient_name_length', hasLengthBetween(table.patientName, 1, MAX_LABEL_LENGTH)),
    check('share_profiles_period_days', isOneOf(table.periodDays, PERIOD_DAYS_OPTIONS)),
  ],
);

/** A package stays one JSON value, so no query of the user's own doses or readings can include its records. */
export const followedPeople = sqliteTable(
  'followed_people',
  {
    id: text('id').primaryKey(),
    label: text('label').notNull(),
    labelNumber: integer('label_number').notNull(),
    packageCreatedAt: integer('package_created_at').notNull(),
    importedAt: integer('imported_at').notNull(),
    packageJson: text('package_json').notNull(),
  },
  (table) => [check('followed_people_label_length', hasLengthBetween(table.label, 1, MAX_LABEL_LENGTH))],
);
