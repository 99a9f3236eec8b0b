import { calculateAdherencePercentage } from '@/lib/core/domain/adherence/adherence';
import { type DosageSummary, isCurrentDosage } from '@/lib/core/domain/medicines/dosage';
import { describeFrequency, describeTimes } from '@/lib/core/domain/schedules/describeSchedule';
import { splitIntoChunks } from '@/lib/core/domain/splitIntoChunks';
import type { TextContext } from '@/lib/core/domain/text/textContext';
import type { DateRange } from '@/lib/core/domain/time/localDate';

import { markup } from './markup';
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
const NOT_APPLICABLE = '–';

function estimateLinesHeight(lines: string[], width: number): number {
  return lines.reduce((height, line) => height + estimateTextHeight(line, width), 0);
}

function describeDosage(dosage: DosageSummary, { formatter, translateText }: TextContext): string {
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

function renderRow(entry: ReportMedicine, dateRange: DateRange, width: number, context: TextContext): Row {
  const { medicine, schedule, counts, asNeededCount, dosages } = entry;
  const { translateText } = context;
  const percentage = calculateAdherencePercentage(counts);
  const hasDosageChanged = dosages.some((dosage) => !isCurrentDosage(dosage, medicine, schedule));
  const hasStrengthChanged = dosages.some(({ strength }) => strength !== medicine.strength);
  const isOnlyAsNeeded = percentage === null && schedule.kind === 'asNeeded';

  const strength =
    medicine.strength && hasStrengthChanged
      ? translateText('report.medicines.currentStrength', { strength: medicine.strength })
      : (medicine.strength ?? NOT_APPLICABLE);
  const scheduleLines = listScheduleLines(entry, dateRange, context);
  const detailLines = hasDosageChanged ? dosages.map((dosage) => describeDosage(dosage, context)) : [];
  if (asNeededCount > 0 && !isOnlyAsNeeded) {
    detailLines.push(translateText('report.medicines.alsoAsNeeded', { takenCount: asNeededCount }));
  }

  const numbers = isOnlyAsNeeded
    ? [asNeededCount, NOT_APPLICABLE, NOT_APPLICABLE, NOT_APPLICABLE]
    : percentage !== null && [
        counts.takenCount,
        counts.skippedCount,
        counts.missedCount,
        markup`<b>${percentage}%</b>`,
      ];
  const numberCells = numbers
    ? numbers.map((number) => markup`<td class="number">${number}</td>`)
    : markup`<td class="number" colspan="4">${translateText('report.medicines.noDoses')}</td>`;

  const cellHeight = Math.max(
    estimateTextHeight(medicine.name, (width * COLUMN_WIDTHS.name) / 100),
    estimateTextHeight(strength, (width * COLUMN_WIDTHS.strength) / 100),
    estimateLinesHeight(scheduleLines, (width * COLUMN_WIDTHS.schedule) / 100),
  );
  return {
    height: cellHeight + estimateLinesHeight(detailLines, width) + ROW_SPACING,
    markup: markup`<tbody>
      <tr>
        <th scope="row">${medicine.name}</th><td>${strength}</td>
        <td>${scheduleLines.map((line) => markup`<p>${line}</p>`)}</td>${numberCells}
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
