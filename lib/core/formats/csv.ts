import Papa from 'papaparse';

import { type Bytes, concatenateBytes, encodeUtf8 } from '@/lib/core/domain/bytes';
import type { LocaleSettings } from '@/lib/core/domain/text/localeSettings';

export type CsvRow = string[];

const LINE_ENDING = '\r\n';
/** Without it Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = encodeUtf8('\uFEFF');

const FORMULA_AT_START = /^\s*[=+\-@＝＋－＠]/;
/** A spreadsheet that assumes another delimiter ignores the quoting and starts a cell after the separator. */
const SEPARATOR_BEFORE_FORMULA = /[,;\t\r\n](?="*[=+\-@＝＋－＠])/g;
/** Text such as "1/2" or "1-2", which a spreadsheet would turn into a date. */
const DATE_LIKE_TEXT = /^\d+([/:-]\d+)+$/;

/** Prefixes an apostrophe wherever a spreadsheet would interpret what the user typed. */
export function escapeCsvText(text: string | null): string {
  if (text === null) return '';
  const prefix = FORMULA_AT_START.test(text) || DATE_LIKE_TEXT.test(text) ? "'" : '';
  return prefix + text.replace(SEPARATOR_BEFORE_FORMULA, "$&'");
}

/** Spreadsheets expect semicolons where the decimal separator is a comma. */
export function encodeCsvRows(rows: CsvRow[], { decimalSeparator }: LocaleSettings): Bytes {
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return encodeUtf8(Papa.unparse(rows, { delimiter, newline: LINE_ENDING }) + LINE_ENDING);
}

/** `encodedRows` are results of `encodeCsvRows`, the header first. */
export function assembleCsvFile(encodedRows: Bytes[]): Bytes {
  return concatenateBytes([BYTE_ORDER_MARK, ...encodedRows]);
}
