/** Every table and column of the schema is listed here once; a test fails for one that is not. */
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import { asNeededDoses } from '@/lib/core/db/schema/asNeededDoses';
import { doseExclusions } from '@/lib/core/db/schema/doseExclusions';
import { doses } from '@/lib/core/db/schema/doses';
import { entitlement } from '@/lib/core/db/schema/entitlement';
import { medicines } from '@/lib/core/db/schema/medicines';
import { monthSummaries } from '@/lib/core/db/schema/monthSummaries';
import { schedules } from '@/lib/core/db/schema/schedules';
import { settings } from '@/lib/core/db/schema/settings';
import { followedPeople, shareProfiles } from '@/lib/core/db/schema/sharing';
import { vitalReadings, vitalTypes } from '@/lib/core/db/schema/vitals';

import { type BackupTable, defineBackupTable } from './defineBackupTable';
import {
  boolean,
  idList,
  instant,
  integer,
  localDate,
  localTime,
  packageJson,
  passcode,
  real,
  scheduledTimes,
  text,
  timeZone,
  weekdays,
} from './valueSchemas';

/** A restore keeps this phone's rows. */
export const DEVICE_LOCAL_TABLES: SQLiteTable[] = [entitlement];

/** A restore keeps this phone's values. */
export const DEVICE_LOCAL_SETTINGS = ['lockEnabled'] as const;

/** A restore computes them again. */
export const DERIVED_TABLES: SQLiteTable[] = [monthSummaries];

/** A table comes after the tables that it references. */
export const BACKUP_TABLES: BackupTable[] = [
  defineBackupTable(settings, {
    id: integer,
    scheduleTimeZone: timeZone,
    declinedTimeZone: text,
    defaultSnoozeMinutes: integer,
    repeatsEnabled: boolean,
    hideMedicineNames: boolean,
    concentrationUnit: z.enum(settings.concentrationUnit.enumValues),
    weightUnit: z.enum(settings.weightUnit.enumValues),
    temperatureUnit: z.enum(settings.temperatureUnit.enumValues),
    disclaimerAcceptedAt: instant,
    onboardingCompletedAt: instant,
    lastBackupAt: instant,
  }),
  defineBackupTable(medicines, {
    id: text,
    name: text,
    strength: text,
    form: z.enum(medicines.form.enumValues),
    photoFileName: text,
    rxcui: text,
    notes: text,
    status: z.enum(medicines.status.enumValues),
    alarmEnabled: boolean,
    alarmTone: integer,
    snoozeMinutes: integer,
    createdAt: instant,
  }),
  defineBackupTable(schedules, {
    medicineId: text,
    kind: z.enum(schedules.kind.enumValues),
    times: scheduledTimes,
    weekdays,
    intervalDays: integer,
    asNeededAmount: text,
    startDate: localDate,
    endDate: localDate,
    generatedThroughDate: localDate,
    effectiveDate: localDate,
    replannedAt: instant,
  }),
  defineBackupTable(doses, {
    id: text,
    medicineId: text,
    localDate,
    localTime,
    timeZone,
    scheduledAt: instant,
    deadlineAt: instant,
    state: z.enum(doses.state.enumValues),
    actedAt: instant,
    takenAt: instant,
    snoozeUntil: instant,
    source: z.enum(doses.source.enumValues),
    predatesMedicine: boolean,
    isLoggedLater: boolean,
    isUnconfirmedAfterRestore: boolean,
    strength: text,
    amount: text,
    instruction: text,
  }),
  defineBackupTable(doseExclusions, { medicineId: text, localDate, localTime, elapsedAt: instant }),
  defineBackupTable(asNeededDoses, {
    id: text,
    medicineId: text,
    takenAt: instant,
    timeZone,
    strength: text,
    amount: text,
  }),
  defineBackupTable(vitalTypes, {
    id: text,
    builtInKey: z.enum(vitalTypes.builtInKey.enumValues),
    isEnabled: boolean,
    targetMin: real,
    targetMax: real,
    target2Min: real,
    target2Max: real,
    name: text,
    unit: text,
    decimalCount: integer,
    allowedMin: real,
    allowedMax: real,
  }),
  defineBackupTable(vitalReadings, {
    id: text,
    typeId: text,
    value1: real,
    value2: real,
    takenAt: instant,
    timeZone,
    note: text,
  }),
  defineBackupTable(shareProfiles, {
    id: z.uuid(),
    followerLabel: text,
    patientName: text,
    medicineIds: idList,
    vitalTypeIds: idList,
    periodDays: integer,
    passcode,
    isPasscodeConfirmed: boolean,
    lastSentAt: instant,
  }),
  defineBackupTable(followedPeople, {
    id: z.uuid(),
    label: text,
    labelNumber: integer,
    packageCreatedAt: instant,
    importedAt: instant,
    packageJson,
  }),
];
