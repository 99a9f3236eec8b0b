import { addDays, addMonths, type DateRange, type LocalDate } from './localDate';

/** A calendar month, as the date of its first day. */
export type Month = LocalDate;

export const MONTHS_PER_YEAR = 12;

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function getMonth(date: LocalDate): Month {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthRange(month: Month): DateRange {
  return { startDate: month, endDate: addDays(addMonths(month, 1), -1) };
}

export function listMonths(firstMonth: Month, monthCount: number): Month[] {
  return Array.from({ length: monthCount }, (_, monthIndex) => addMonths(firstMonth, monthIndex));
}
