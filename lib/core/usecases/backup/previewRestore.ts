import { getTableName } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/lib/core/db/database';
import { iterateRowPages, type RowPage } from '@/lib/core/db/rawRows';
import { asNeededDoses } from '@/lib/core/db/schema/asNeededDoses';
import { doses } from '@/lib/core/db/schema/doses';
import { medicines } from '@/lib/core/db/schema/medicines';
import { schedules } from '@/lib/core/db/schema/schedules';
import { followedPeople, shareProfiles } from '@/lib/core/db/schema/sharing';
import { vitalReadings } from '@/lib/core/db/schema/vitals';
import { selectSettings } from '@/lib/core/db/settings';
import { getStorageErrorCode } from '@/lib/core/db/storageError';
import { type DoseState, isLogged } from '@/lib/core/domain/doses/dose';
import type { SqlValue } from '@/lib/core/services/sqlConnection';

import type { Backup } from './openBackup';
import { yieldToEventLoop } from './progressReporter';

export const RECORD_KINDS = [
  'medicine',
  'schedule',
  'dose',
  'reading',
  'shareProfile',
  'followedPerson',
] as const;
export type RecordCounts = Record<(typeof RECORD_KINDS)[number], number>;

const ZERO_COUNTS: RecordCounts = {
  medicine: 0,
  schedule: 0,
  dose: 0,
  reading: 0,
  shareProfile: 0,
  followedPerson: 0,
};

export interface RestorePreview {
  backupCounts: RecordCounts;
  /** The records on this phone that the backup lacks or has with other values. Null when they are unreadable. */
  lostCounts: RecordCounts | null;
  /** Whether the app lock will be on after the restore. */
  lockEnabled: boolean;
}

interface RecordSource {
  kind: keyof RecordCounts;
  /** The primary key, then the columns in which two versions of a record must agree. */
  columns: [SQLiteColumn, ...SQLiteColumn[]];
  /** Excludes the rows that the user has not logged. */
  stateColumn?: SQLiteColumn;
}

// Rows are compared, not timestamps: a reading can be backdated, and the backup can be another person's.
const RECORD_SOURCES: RecordSource[] = [
  {
    kind: 'medicine',
    columns: [medicines.id, medicines.name, medicines.strength, medicines.status, medicines.notes],
  },
  {
    kind: 'schedule',
    columns: [
      schedules.medicineId,
      schedules.times,
      schedules.weekdays,
      schedules.intervalDays,
      schedules.startDate,
      schedules.endDate,
    ],
  },
  { kind: 'dose', columns: [doses.id, doses.state, doses.takenAt], stateColumn: doses.state },
  { kind: 'dose', columns: [asNeededDoses.id, asNeededDoses.takenAt] },
  {
    kind: 'reading',
    columns: [
      vitalReadings.id,
      vitalReadings.takenAt,
      vitalReadings.value1,
      vitalReadings.value2,
      vitalReadings.note,
    ],
  },
  {
    kind: 'shareProfile',
    columns: [
      shareProfiles.id,
      shareProfiles.medicineIds,
      shareProfiles.vitalTypeIds,
      shareProfiles.periodDays,
      shareProfiles.passcode,
    ],
  },
  { kind: 'followedPerson', columns: [followedPeople.id, followedPeople.packageCreatedAt] },
];

/** Keyed by primary key. Each row holds the values of `RecordSource.columns`. */
type RecordIndex = Map<SqlValue | undefined, SqlValue[]>;

function filterRecordRows({ columnNames, rows }: RowPage, { stateColumn }: RecordSource): SqlValue[][] {
  if (!stateColumn) return rows;
  const stateIndex = columnNames.indexOf(stateColumn.name);
  return rows.filter((row) => isLogged(row[stateIndex] as DoseState));
}

async function indexBackupRecords({ pages }: Backup, source: RecordSource): Promise<RecordIndex> {
  const records: RecordIndex = new Map();
  for (const page of pages) {
    if (page.tableName !== getTableName(source.columns[0].table)) continue;
    const columnIndexes = source.columns.map(({ name }) => page.columnNames.indexOf(name));
    for (const row of filterRecordRows(page, source)) {
      const values = columnIndexes.map((columnIndex) => row[columnIndex] ?? null);
      records.set(values[0], values);
    }
    await yieldToEventLoop();
  }
  return records;
}

function hasRecord(records: RecordIndex, row: SqlValue[]): boolean {
  return records.get(row[0])?.every((value, columnIndex) => value === row[columnIndex]) ?? false;
}

async function countLostRecords(
  database: Database,
  backupRecords: Map<RecordSource, RecordIndex>,
): Promise<RecordCounts | null> {
  const lostCounts = { ...ZERO_COUNTS };
  try {
    for (const [source, records] of backupRecords) {
      const columnNames = source.columns.map(({ name }) => name);
      for (const page of iterateRowPages(database, getTableName(source.columns[0].table), columnNames)) {
        lostCounts[source.kind] += filterRecordRows(page, source).filter(
          (row) => !hasRecord(records, row),
        ).length;
        await yieldToEventLoop();
      }
    }
    return lostCounts;
  } catch (error) {
    // Damage to this phone's database must not prevent the restore that repairs it.
    if (getStorageErrorCode(error) === 'corruptFile') return null;
    throw error;
  }
}

/** `database` is null when this phone's database cannot be opened. */
export async function previewRestore(database: Database | null, backup: Backup): Promise<RestorePreview> {
  const backupCounts = { ...ZERO_COUNTS };
  const backupRecords = new Map<RecordSource, RecordIndex>();
  for (const source of RECORD_SOURCES) {
    const records = await indexBackupRecords(backup, source);
    backupCounts[source.kind] += records.size;
    backupRecords.set(source, records);
  }
  return {
    backupCounts,
    lostCounts: database && (await countLostRecords(database, backupRecords)),
    lockEnabled: database !== null && selectSettings(database).lockEnabled,
  };
}
