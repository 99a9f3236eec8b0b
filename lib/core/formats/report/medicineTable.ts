import { calculateAdherencePercentage, getCountedDoseCount } from '@/lib/core/domain/adherence/adherence';
import { type DosagePeriod, hasCurrentDosage, listDosagePeriods } from '@/lib/core/domain/medicines/dosage';
import { describeFrequency, describeTimes } from '@/lib/core/domain/schedules/describeSchedule';
import { splitIntoChunks } from '@/lib/core/domain/splitIntoChunks';
import type { TextContext } from '@/lib/core/domain/text/textContext';
import type { DateRange } from '@/lib/core/domain/time/localDate';

import { type Markup, markup } from './markup';
import {
  type Block,
  estimateTextHeight,
  HEADING_HEIGHT,
  LINE_HEIGHT,
  type Row,
  ROW_SPACING,
} from './pagination';
import type { ReportContent, ReportMedicine } from './report';

/** Percentages of the table's width. */
const TEXT_COLUMN_WIDTHS = { name: 20, strength: 11, schedule: 35 };
const NUMBER_COLUMN_WIDTHS = { taken: 6.5, skipped: 8.5, missed: 8, adherence: 11 };
const COLUMN_WIDTHS = { ...TEXT_COLUMN_WIDTHS, ...NUMBER_COLUMN_WIDTHS };
const COLUMN_NAMES = Object.keys(COLUMN_WIDTHS) as (keyof typeof COLUMN_WIDTHS)[];
/** Two times of at most this many characters fit on one line of the schedule column. */
const MAX_PAIRED_TIME_LENGTH = 19;
/** The part of a cell that bold text can fill, measured as regular text. */
const BOLD_WIDTH_FRACTION = 0.88;
const NOT_APPLICABLE = '–';

function estimateLinesHeight(lines: string[], width: number): number {
  return lines.reduce((height, line) => height + estimateTextHeight(line, width), 0);
}

function describeDosage(dosage: DosagePeriod, { formatter, translateText }: TextContext): string {
  const dates = [...new Set([dosage.startDate, dosage.endDate])];
  return translateText('report.medicines.dosage', {
    dates: dates.map((date) => formatter.formatDate(date, 'short')).join(' – '),
    dosage:
      [dosage.strength, dosage.amount].filter(Boolean).join(', ') ||
      translateText('report.medicines.noStrength'),
    takenCount: dosage.takenCount,
  });
}

function listScheduleLines(
  { medicine, schedule }: ReportMedicine,
  dateRange: DateRange,
  context: TextContext,
): string[] {
  const { formatter, translateText } = context;
  const { startDate, endDate } = schedule;
  const qualifiers = [
    medicine.status !== 'active' && translateText(`report.medicines.status.${medicine.status}`),
    describeFrequency(schedule, context),
    startDate > dateRange.startDate &&
      translateText('report.medicines.startDate', { date: formatter.formatDate(startDate, 'withYear') }),
    endDate && translateText('report.medicines.endDate', { date: formatter.formatDate(endDate, 'withYear') }),
  ];
  const times = describeTimes(schedule, context);
  const timesPerLine = times.every((text) => text.length <= MAX_PAIRED_TIME_LENGTH) ? 2 : 1;
  return [qualifiers.filter(Boolean), ...splitIntoChunks(times, timesPerLine)].map((texts) =>
    texts.join(' · '),
  );
}

function isOnlyAsNeeded({ schedule, counts }: ReportMedicine): boolean {
  return schedule.kind === 'asNeeded' && getCountedDoseCount(counts) === 0;
}

function renderNumberCells(entry: ReportMedicine, { translateText }: TextContext): Markup[] {
  const { counts, asNeededCount } = entry;
  const percentage = calculateAdherencePercentage(counts);
  if (percentage === null && !isOnlyAsNeeded(entry)) {
    return [markup`<td class="number" colspan="4">${translateText('report.medicines.noDoses')}</td>`];
  }
  const values =
    percentage === null
      ? [asNeededCount, NOT_APPLICABLE, NOT_APPLICABLE, NOT_APPLICABLE]
      : [counts.takenCount, counts.skippedCount, counts.missedCount, markup`<b>${percentage}%</b>`];
  return values.map((value) => markup`<td class="number">${value}</td>`);
}

function renderRow(entry: ReportMedicine, dateRange: DateRange, width: number, context: TextContext): Row {
  const { medicine, schedule, asNeededCount, pastDoses } = entry;
  const { translateText } = context;
  const hasDosageChanged = pastDoses.some((dose) => !hasCurrentDosage(dose, medicine, schedule));
  const hasStrengthChanged = pastDoses.some(({ strength }) => strength !== medicine.strength);

  const strength =
    medicine.strength && hasStrengthChanged
      ? translateText('report.medicines.currentStrength', { strength: medicine.strength })
      : (medicine.strength ?? NOT_APPLICABLE);
  const scheduleLines = listScheduleLines(entry, dateRange, context);
  const detailLines = hasDosageChanged
    ? listDosagePeriods(pastDoses).map((dosage) => describeDosage(dosage, context))
    : [];
  if (asNeededCount > 0 && !isOnlyAsNeeded(entry)) {
    detailLines.push(translateText('report.medicines.alsoAsNeeded', { takenCount: asNeededCount }));
  }

  const nameHeight = estimateTextHeight(
    medicine.name,
    (BOLD_WIDTH_FRACTION * width * COLUMN_WIDTHS.name) / 100,
  );
  // A long name spans the table, so that more medicines fit on the first page.
  const isNameSpanning = nameHeight > 2 * LINE_HEIGHT;
  const nameCell = isNameSpanning
    ? markup`<th scope="rowgroup" class="spanning" colspan="7">${medicine.name}</th></tr><tr><td></td>`
    : markup`<th scope="row">${medicine.name}</th>`;
  const cellHeight = Math.max(
    isNameSpanning ? 0 : nameHeight,
    estimateTextHeight(strength, (width * COLUMN_WIDTHS.strength) / 100),
    estimateLinesHeight(scheduleLines, (width * COLUMN_WIDTHS.schedule) / 100),
  );
  return {
    height:
      (isNameSpanning ? estimateTextHeight(medicine.name, width) + ROW_SPACING / 2 : 0) +
      cellHeight +
      estimateLinesHeight(detailLines, width) +
      ROW_SPACING,
    markup: markup`<tbody>
      <tr>
        ${nameCell}<td>${strength}</td>
        <td>${scheduleLines.map((line) => markup`<p>${line}</p>`)}</td>${renderNumberCells(entry, context)}
      </tr>
      ${
        detailLines.length > 0 &&
        markup`<tr><td class="detail secondary" colspan="7">${detailLines.map((line) => markup`<p>${line}</p>`)}</td></tr>`
      }
    </tbody>`,
  };
}

export function buildMedicineTable(
  { medicines, dateRange }: ReportContent,
  width: number,
  context: TextContext,
): Block {
  const { translateText } = context;
  const footnote = translateText('report.medicines.footnote');
  const headerCells = COLUMN_NAMES.map((columnName) => {
    const className = columnName in NUMBER_COLUMN_WIDTHS && 'number';
    const label = translateText(`report.medicines.columns.${columnName}`);
    return markup`<th class="${className}" style="width: ${COLUMN_WIDTHS[columnName]}%">${label}</th>`;
  });
  return {
    rows: medicines.map((entry) => renderRow(entry, dateRange, width, context)),
    headerHeight: HEADING_HEIGHT + LINE_HEIGHT + 2 * ROW_SPACING + estimateTextHeight(footnote, width),
    renderPart: (rows) => markup`<h2>${translateText('navigation.medicines')}</h2>
      <table><thead><tr>${headerCells}</tr></thead>${rows}</table>
      <p class="footnote secondary">${footnote}</p>`,
  };
}
