/**
 * History is paged by key: each page is a fixed range of instants that adjoins the previous one. A page can
 * therefore be read again on its own, and no write makes a dose appear twice or not at all.
 */
import {
  type OpenInstantRange,
  selectAsNeededDosesIn,
  selectDoseInstantsBefore,
  selectDosesIn,
} from '@/lib/core/db/doseHistory';
import type { AsNeededDose } from '@/lib/core/domain/doses/asNeededDose';
import { isExpired } from '@/lib/core/domain/doses/dose';
import { createDoseRecord, type DoseRecord } from '@/lib/core/domain/doses/doseRecord';
import { formatRelativeInstant } from '@/lib/core/domain/text/formatRelativeInstant';
import { formatTimeZoneName } from '@/lib/core/domain/time/timeZoneName';
import { hasSameUtcOffset, toLocalDate } from '@/lib/core/domain/time/wallTime';
import type { UseCaseContext } from '@/lib/core/usecases/context';

export const HISTORY_PAGE_SIZE = 8;

export type HistoryPage = OpenInstantRange;

type HistoryRecord = ({ kind: 'scheduled' } & DoseRecord) | { kind: 'asNeeded'; dose: AsNeededDose };

export type HistoryEntry = HistoryRecord & {
  /** The date and time, in the time zone of the dose. */
  title: string;
  /** The strength and amount that the dose had, and its time zone when that is not the phone's. */
  detail: string;
};

/** Returns the page that ends at `endAt`, or the newest page for null. The last page has a null `startAt`. */
export function findHistoryPage(
  { database, services }: UseCaseContext,
  medicineId: string,
  endAt: number | null,
): HistoryPage {
  const instants = selectDoseInstantsBefore(
    database,
    medicineId,
    endAt ?? services.clock.getTime(),
    HISTORY_PAGE_SIZE + 1,
  );
  const isLastPage = instants.length <= HISTORY_PAGE_SIZE;
  return { startAt: isLastPage ? null : Math.min(...instants.slice(0, HISTORY_PAGE_SIZE)), endAt };
}

function getInstant(record: HistoryRecord): number {
  return record.kind === 'scheduled' ? record.dose.scheduledAt : record.dose.takenAt;
}

function createEntry(record: HistoryRecord, now: number, context: UseCaseContext): HistoryEntry {
  const { strength, amount, timeZone } = record.dose;
  const instant = getInstant(record);
  const timeZoneText =
    !hasSameUtcOffset(instant, timeZone, context.services.clock.getTimeZone()) &&
    context.translateText('medicines.travel.timeZone', { city: formatTimeZoneName(timeZone) });
  return {
    ...record,
    title: formatRelativeInstant(instant, timeZone, toLocalDate(now, timeZone), context),
    detail: [strength, amount, timeZoneText].filter(Boolean).join(' · '),
  };
}

/** Returns the past and logged doses of one page, newest first. */
export function readHistoryEntries(
  context: UseCaseContext,
  medicineId: string,
  startAt: number | null,
  endAt: number | null,
): HistoryEntry[] {
  const now = context.services.clock.getTime();
  const range = { startAt, endAt };
  const scheduledRecords = selectDosesIn(context.database, medicineId, range)
    .filter((dose) => !isExpired(dose, now))
    .map((dose) => ({ kind: 'scheduled' as const, ...createDoseRecord(dose, now) }))
    .filter(({ isUpcoming }) => !isUpcoming);
  const asNeededRecords = selectAsNeededDosesIn(context.database, medicineId, range).map((dose) => ({
    kind: 'asNeeded' as const,
    dose,
  }));
  return [...scheduledRecords, ...asNeededRecords]
    .sort((first, second) => getInstant(second) - getInstant(first))
    .map((record) => createEntry(record, now, context));
}
