import { splitIntoChunks } from '@/lib/core/domain/splitIntoChunks';
import type { TextContext } from '@/lib/core/domain/text/textContext';
import { toWallTime } from '@/lib/core/domain/time/wallTime';
import { formatReading } from '@/lib/core/domain/vitals/formatVital';
import { isReadingOutsideTarget, type Vital } from '@/lib/core/domain/vitals/resolveVital';
import type { VitalReading } from '@/lib/core/domain/vitals/vital';

import { type Markup, markup } from './markup';
import {
  type Block,
  estimateTextHeight,
  HEADING_HEIGHT,
  LINE_HEIGHT,
  paginateBlocks,
  type Row,
  ROW_SPACING,
  SUBHEADING_SPACING,
} from './pagination';
import type { ReportVital } from './report';

const COLUMN_COUNT = 2;
/** The fraction of the page's width that the text of one column can fill. */
const COLUMN_TEXT_FRACTION = 0.45;
/** The fraction of that text width that a reading's value can fill. */
const VALUE_CELL_FRACTION = 0.4;

function renderRow(reading: VitalReading, vital: Vital, width: number, { formatter }: TextContext): Row {
  const { localDate, localTime } = toWallTime(reading.takenAt, reading.timeZone);
  const isOutsideTarget = isReadingOutsideTarget(reading, vital);
  const value = formatReading(reading, vital.unit, formatter);
  const noteHeight = reading.note ? estimateTextHeight(reading.note, width) + ROW_SPACING / 2 : 0;
  return {
    height: estimateTextHeight(value, VALUE_CELL_FRACTION * width) + noteHeight + ROW_SPACING,
    markup: markup`<tbody class="${isOutsideTarget && 'outside-target'}"><tr>
      <td class="time">${formatter.formatDate(localDate, 'withYear')}</td><td class="time">${formatter.formatTime(localTime)}</td>
      <td class="number">${value}</td><td class="marker">${isOutsideTarget && '◆'}</td></tr>
      ${reading.note && markup`<tr><td class="detail secondary" colspan="4">${reading.note}</td></tr>`}</tbody>`,
  };
}

function buildReadingTable({ vital, readings }: ReportVital, width: number, context: TextContext): Block {
  const { translateText } = context;
  const tableHeader = markup`<thead><tr>
    <th style="width: 32%">${translateText('vitals.reading.date')}</th>
    <th style="width: 22%">${translateText('vitals.reading.time')}</th>
    <th class="number">${translateText('report.readings.value')}</th><td class="marker"></td>
  </tr></thead>`;
  return {
    rows: readings.map((reading) => renderRow(reading, vital, width, context)),
    headerHeight: SUBHEADING_SPACING + estimateTextHeight(vital.name, width) + LINE_HEIGHT + ROW_SPACING,
    renderPart: (rows) => markup`<h3>${vital.name}</h3><table>${tableHeader}${rows}</table>`,
  };
}

/** Returns the content of each page that lists readings. */
export function renderReadingPages(
  vitals: ReportVital[],
  width: number,
  height: number,
  context: TextContext,
): Markup[] {
  const { translateText } = context;
  const tables = vitals.map((entry) => buildReadingTable(entry, width * COLUMN_TEXT_FRACTION, context));
  const columns = paginateBlocks(tables, height - HEADING_HEIGHT - LINE_HEIGHT).map(
    (parts) => markup`<div class="column">${parts}</div>`,
  );
  return splitIntoChunks(columns, COLUMN_COUNT).map(
    (pageColumns) => markup`<h2>${translateText('vitals.detail.readings')}</h2>
      <p class="secondary">${translateText('report.readings.legend')}</p>
      <div class="columns">${pageColumns}</div>`,
  );
}
