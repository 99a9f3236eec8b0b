import { addDays, type DateRange, type LocalDate } from './localDate';

/** The period lengths offered by charts, reports and share profiles. */
export const PERIOD_DAYS_OPTIONS = [7, 30, 90] as const;
export type PeriodDays = (typeof PERIOD_DAYS_OPTIONS)[number];

/** Returns the last `periodDays` local dates, `endDate` included. */
export function getPeriodRange(endDate: LocalDate, periodDays: PeriodDays): DateRange {
  return { startDate: addDays(endDate, 1 - periodDays), endDate };
}
