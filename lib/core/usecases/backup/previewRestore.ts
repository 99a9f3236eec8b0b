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
import { getStorageErrorCode } from '@/lib/core/db/storageError';
import { type DoseState, isLogged } from '@/lib/core/domain/doses/dose';
import type { SqlValue } from '@/lib/core/services/sqlConnection';

import type { Backup } from './openBackup';
import { yieldToEventLoop } from './progress';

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
}

interface RecordSource {
  kind: keyof RecordCounts;
  /** Two rows are the same record when they agree in these columns. */
  columns: [SQLiteColumn, ...SQLiteColumn[]];
  isRecord?: (values: SqlValue[]) => boolean;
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
  {
    kind: 'dose',
    columns: [doses.state, doses.id, doses.takenAt],
    isRecord: ([state]) => isLogged(state as DoseState),
  },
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

function listRecordKeys({ columnNames, rows }: RowPage, { columns, isRecord }: RecordSource): string[] {
  const columnIndexes = columns.map(({ name }) => columnNames.indexOf(name));
  return rows
    .map((row) => columnIndexes.map((columnIndex) => row[columnIndex] ?? null))
    .filter((values) => isRecord?.(values) ?? true)
    .map((values) => values.join());
}

async function countLostRecords(
  database: Database,
  backupKeys: Map<RecordSource, Set<string>>,
): Promise<RecordCounts | null> {
  const lostCounts = { ...ZERO_COUNTS };
  try {
    for (const [source, keys] of backupKeys) {
      const columnNames = source.columns.map(({ name }) => name);
      for (const page of iterateRowPages(database, getTableName(source.columns[0].table), columnNames)) {
        lostCounts[source.kind] += listRecordKeys(page, source).filter((key) => !keys.has(key)).length;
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
  const backupKeys = new Map<RecordSource, Set<string>>();
  for (const source of RECORD_SOURCES) {
    const keys = new Set<string>();
    for (const page of backup.pages) {
      if (page.tableName !== getTableName(source.columns[0].table)) continue;
      for (const key of listRecordKeys(page, source)) keys.add(key);
      await yieldToEventLoop();
    }
    backupCounts[source.kind] += keys.size;
    backupKeys.set(source, keys);
  }
  return { backupCounts, lostCounts: database && (await countLostRecords(database, backupKeys)) };
}
