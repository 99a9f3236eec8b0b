import { selectAllAsNeededDoses, selectDoseMonths } from '@/lib/core/db/doseExport';
import { selectDosesBetween } from '@/lib/core/db/doses';
import { getDoseState, isExpired, isLogged, isOpen } from '@/lib/core/domain/doses/dose';
import type { MedicineDose } from '@/lib/core/domain/doses/medicineDose';
import { groupBy } from '@/lib/core/domain/groupBy';
import { memoizeUnary } from '@/lib/core/domain/memoizeUnary';
import { getMonth, getMonthRange, type Month } from '@/lib/core/domain/time/month';
import { type TimeZone, toLocalDate, toWallTime } from '@/lib/core/domain/time/wallTime';
import { type CsvRow, escapeCsvText } from '@/lib/core/formats/csv';
import type { UseCaseContext } from '@/lib/core/usecases/context';

import type { ProgressListener } from './progressReporter';
import { type CsvExportResult, shareCsvFile } from './shareCsvFile';

const COLUMNS = [
  'date',
  'scheduledTime',
  'medicine',
  'strength',
  'amount',
  'status',
  'takenAt',
  'source',
  'timeZone',
] as const;

type DoseCells = Record<(typeof COLUMNS)[number], string> & { sortInstant: number };

function formatInstant(instant: number, timeZone: TimeZone): string {
  const { localDate, localTime } = toWallTime(instant, timeZone);
  return `${localDate} ${localTime}`;
}

/** Shares every dose that was due or logged, as-needed doses included, oldest first. */
export function exportDoses(
  context: UseCaseContext,
  onProgress?: ProgressListener,
): Promise<CsvExportResult> {
  const { database, services, translateText } = context;
  const now = services.clock.getTime();
  const stateLabels = translateText('doses.state', { returnObjects: true });
  const sourceLabels = translateText('csv.sources', { returnObjects: true });
  // A history repeats a few names and amounts thousands of times.
  const escapeText = memoizeUnary(escapeCsvText);

  function createScheduledCells({ dose, medicine }: MedicineDose): DoseCells {
    const state = getDoseState(dose, now);
    return {
      sortInstant: dose.scheduledAt,
      date: dose.localDate,
      scheduledTime: dose.localTime,
      medicine: escapeText(medicine.name),
      strength: escapeText(dose.strength),
      amount: escapeText(dose.amount),
      status: stateLabels[isOpen(state) ? 'unlogged' : state],
      takenAt: dose.takenAt === null ? '' : formatInstant(dose.takenAt, dose.timeZone),
      source:
        isLogged(state) && dose.source ? sourceLabels[dose.isLoggedLater ? 'loggedLater' : dose.source] : '',
      timeZone: escapeText(dose.timeZone),
    };
  }

  const asNeededCells = selectAllAsNeededDoses(database).map(({ dose, medicineName }): DoseCells => ({
    sortInstant: dose.takenAt,
    date: toLocalDate(dose.takenAt, dose.timeZone),
    scheduledTime: '',
    medicine: escapeText(medicineName),
    strength: escapeText(dose.strength),
    amount: escapeText(dose.amount),
    status: translateText('doses.status.takenAsNeeded'),
    takenAt: formatInstant(dose.takenAt, dose.timeZone),
    source: sourceLabels.app,
    timeZone: escapeText(dose.timeZone),
  }));
  const asNeededCellsByMonth = groupBy(asNeededCells, ({ date }) => getMonth(date));

  function readMonthRows(month: Month): CsvRow[] {
    const { startDate, endDate } = getMonthRange(month);
    return selectDosesBetween(database, startDate, endDate)
      .filter(({ dose }) => isLogged(dose.state) || (dose.scheduledAt <= now && !isExpired(dose, now)))
      .map(createScheduledCells)
      .concat(asNeededCellsByMonth.get(month) ?? [])
      .sort((first, second) => first.sortInstant - second.sortInstant)
      .map((cells) => COLUMNS.map((column) => cells[column]));
  }

  const months = [...new Set([...selectDoseMonths(database), ...asNeededCellsByMonth.keys()])].sort();
  const header = COLUMNS.map((column) => translateText(`csv.columns.${column}`));
  const batchReaders = months.map((month) => () => readMonthRows(month));
  return shareCsvFile(context, { contentName: 'doses', header, batchReaders }, onProgress);
}
