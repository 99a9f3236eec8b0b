import { selectDoseCountsByMedicine } from '@/lib/core/db/doseCounts';
import { selectPastDoses } from '@/lib/core/db/pastDoses';
import { selectReadingsBetween } from '@/lib/core/db/vitalReadings';
import { EMPTY_DOSE_COUNTS } from '@/lib/core/domain/adherence/adherence';
import { getRegionalPaper } from '@/lib/core/domain/paper';
import type { ScheduledMedicine } from '@/lib/core/domain/schedules/scheduledMedicine';
import { normalizeText } from '@/lib/core/domain/text/textSchema';
import { toInstantRange } from '@/lib/core/domain/time/instantRange';
import type { PeriodDays } from '@/lib/core/domain/time/period';
import { renderReportHtml } from '@/lib/core/formats/report/renderReportHtml';
import type { ReportContent, ReportMedicine } from '@/lib/core/formats/report/report';
import type { PrintableDocument } from '@/lib/core/services/pdfPrinter';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';
import { createExportFileName } from '@/lib/core/usecases/storage/createExportFileName';

import { readReportScope } from './readReportScope';

export const MAX_REPORT_NAME_LENGTH = 80;

export interface ReportOptions {
  periodDays: PeriodDays;
  /** The ids of the medicines and vitals to include. */
  includedIds: readonly string[];
  /** The person whom the report is about, or an empty string. It is not stored. */
  name: string;
}

function readReportContent(
  context: UseCaseContext,
  { periodDays, includedIds }: ReportOptions,
): ReportContent {
  const { database } = context;
  const scheduleTime = readScheduleTime(context);
  const { dateRange, timeZone, medicines, vitals } = readReportScope(context, periodDays);
  const { startAt, endAt } = toInstantRange(dateRange, timeZone);
  const countsList = selectDoseCountsByMedicine(database, dateRange, scheduleTime.now);

  function readMedicine({ medicine, schedule }: ScheduledMedicine): ReportMedicine {
    const pastDoses = selectPastDoses(database, medicine.id, dateRange, scheduleTime);
    return {
      medicine,
      schedule,
      counts: countsList.find(({ medicineId }) => medicineId === medicine.id) ?? EMPTY_DOSE_COUNTS,
      asNeededCount: pastDoses.filter(({ scheduledTime }) => scheduledTime === null).length,
      pastDoses,
    };
  }

  return {
    periodDays,
    dateRange,
    timeZone,
    medicines: medicines.filter(({ medicine }) => includedIds.includes(medicine.id)).map(readMedicine),
    vitals: vitals
      .filter(({ vital }) => includedIds.includes(vital.id))
      .map(({ vital }) => ({ vital, readings: selectReadingsBetween(database, vital.id, startAt, endAt) })),
  };
}

export function buildReport(context: UseCaseContext, options: ReportOptions): PrintableDocument {
  const paper = getRegionalPaper(context.formatter.locale.regionCode);
  return {
    html: renderReportHtml(readReportContent(context, options), normalizeText(options.name), paper, context),
    paper,
    fileName: createExportFileName(context.services.clock, 'report', 'pdf'),
  };
}
