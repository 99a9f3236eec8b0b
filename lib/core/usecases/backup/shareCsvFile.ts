import { assembleCsvFile, type CsvRow, encodeCsvRows } from '@/lib/core/formats/csv';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { createExportFileName } from '@/lib/core/usecases/storage/createExportFileName';

import { createProgressReporter, type ProgressListener } from './progressReporter';

interface CsvContent {
  contentName: string;
  header: CsvRow;
  /** The screen can update between two batches. */
  batchReaders: (() => CsvRow[])[];
}

export type CsvExportResult = 'shared' | 'empty';

export async function shareCsvFile(
  { formatter, services }: UseCaseContext,
  { contentName, header, batchReaders }: CsvContent,
  onProgress?: ProgressListener,
): Promise<CsvExportResult> {
  const reportProgress = createProgressReporter(batchReaders.length, onProgress);
  const encodedBatches = [];
  for (const readBatch of batchReaders) {
    const rows = readBatch();
    if (rows.length > 0) encodedBatches.push(encodeCsvRows(rows, formatter.locale));
    await reportProgress();
  }
  if (encodedBatches.length === 0) return 'empty';

  await services.fileSharing.shareFile({
    fileName: createExportFileName(services.clock, contentName, 'csv'),
    mimeType: 'text/csv',
    bytes: assembleCsvFile([encodeCsvRows([header], formatter.locale), ...encodedBatches]),
  });
  return 'shared';
}
