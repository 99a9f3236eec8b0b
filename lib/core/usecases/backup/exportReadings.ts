import { selectSettings } from '@/lib/core/db/settings';
import { selectReadingsBetween } from '@/lib/core/db/vitalReadings';
import { selectVitalTypes } from '@/lib/core/db/vitalTypes';
import { toWallTime } from '@/lib/core/domain/time/wallTime';
import { formatValue } from '@/lib/core/domain/vitals/formatVital';
import { resolveVital } from '@/lib/core/domain/vitals/resolveVital';
import type { VitalType } from '@/lib/core/domain/vitals/vital';
import { type CsvRow, escapeCsvText } from '@/lib/core/formats/csv';
import type { UseCaseContext } from '@/lib/core/usecases/context';

import type { ProgressListener } from './progressReporter';
import { type CsvExportResult, shareCsvFile } from './shareCsvFile';

const COLUMNS = ['date', 'time', 'vital', 'value', 'diastolic', 'unit', 'note', 'timeZone'] as const;

/** Shares every reading in the user's units, grouped by vital and oldest first. */
export function exportReadings(
  context: UseCaseContext,
  onProgress?: ProgressListener,
): Promise<CsvExportResult> {
  const { database, formatter, translateText } = context;

  function readTypeRows(type: VitalType): CsvRow[] {
    const { name, unit } = resolveVital(type, selectSettings(database), translateText);
    return selectReadingsBetween(database, type.id, Number.MIN_SAFE_INTEGER).map((reading) => {
      const { localDate, localTime } = toWallTime(reading.takenAt, reading.timeZone);
      return [
        localDate,
        localTime,
        escapeCsvText(name),
        formatValue(reading.value1, unit, formatter),
        reading.value2 === null ? '' : formatValue(reading.value2, unit, formatter),
        escapeCsvText(unit.symbol),
        escapeCsvText(reading.note),
        escapeCsvText(reading.timeZone),
      ];
    });
  }

  const header = COLUMNS.map((column) => translateText(`csv.columns.${column}`));
  const batchReaders = selectVitalTypes(database).map((type) => () => readTypeRows(type));
  return shareCsvFile(context, { contentName: 'readings', header, batchReaders }, onProgress);
}
