import { getRegionalPaper } from '@/lib/core/domain/paper';
import { normalizeText } from '@/lib/core/domain/text/textSchema';
import type { PeriodDays } from '@/lib/core/domain/time/period';
import { renderReportHtml } from '@/lib/core/formats/report/renderReportHtml';
import type { PrintableDocument } from '@/lib/core/services/pdfPrinter';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { createExportFileName } from '@/lib/core/usecases/storage/createExportFileName';

import { readReportContent } from './readReportContent';

export const MAX_REPORT_NAME_LENGTH = 80;

export interface ReportOptions {
  periodDays: PeriodDays;
  /** The ids of the medicines and vitals to include. */
  includedIds: readonly string[];
  /** The person whom the report is about, or an empty string. It is not stored. */
  name: string;
}

export function buildReport(
  context: UseCaseContext,
  { periodDays, includedIds, name }: ReportOptions,
): PrintableDocument {
  const content = readReportContent(context, periodDays);
  const includedContent = {
    ...content,
    medicines: content.medicines.filter(({ medicine }) => includedIds.includes(medicine.id)),
    vitals: content.vitals.filter(({ vital }) => includedIds.includes(vital.id)),
  };
  const paper = getRegionalPaper(context.formatter.locale.regionCode);
  return {
    html: renderReportHtml(includedContent, normalizeText(name), paper, context),
    paper,
    fileName: createExportFileName(context.services.clock, 'report', 'pdf'),
  };
}
