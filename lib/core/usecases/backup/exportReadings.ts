import { selectReadingIntervalStarts, selectReadingsBetween } from '@/lib/core/db/vitalReadings';
import { DAY_MS } from '@/lib/core/domain/time/durations';
import { toWallTime } from '@/lib/core/domain/time/wallTime';
import { formatValue } from '@/lib/core/domain/vitals/formatVital';
import type { Vital } from '@/lib/core/domain/vitals/resolveVital';
import { type CsvRow, escapeCsvText } from '@/lib/core/formats/csv';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readVitalTypes } from '@/lib/core/usecases/vitals/vitalTypes';

import type { ProgressListener } from './progressReporter';
import { type CsvExportResult, shareCsvFile } from './shareCsvFile';

const COLUMNS = ['date', 'time', 'vital', 'value', 'diastolic', 'unit', 'note', 'timeZone'] as const;
const BATCH_INTERVAL_MS = 60 * DAY_MS;

/** Shares every reading in the user's units, grouped by vital and oldest first. */
export function exportReadings(
  context: UseCaseContext,
  onProgress?: ProgressListener,
): Promise<CsvExportResult> {
  const { database, formatter, translateText } = context;

  function readRows({ id, name, unit }: Vital, startAt: number, endAt?: number): CsvRow[] {
    const nameCell = escapeCsvText(name);
    const unitCell = escapeCsvText(unit.symbol);
    return selectReadingsBetween(database, id, startAt, endAt).map((reading) => {
      const { localDate, localTime } = toWallTime(reading.takenAt, reading.timeZone);
      return [
        localDate,
        localTime,
        nameCell,
        formatValue(reading.value1, unit, formatter),
        reading.value2 === null ? '' : formatValue(reading.value2, unit, formatter),
        unitCell,
        escapeCsvText(reading.note),
        escapeCsvText(reading.timeZone),
      ];
    });
  }

  const header = COLUMNS.map((column) => translateText(`csv.columns.${column}`));
  const batchReaders = readVitalTypes(context).flatMap(({ vital }) =>
    selectReadingIntervalStarts(database, vital.id, BATCH_INTERVAL_MS).map(
      (startAt, batchIndex, startInstants) => () => readRows(vital, startAt, startInstants[batchIndex + 1]),
    ),
  );
  return shareCsvFile(context, { contentName: 'readings', header, batchReaders }, onProgress);
}
