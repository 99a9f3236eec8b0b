import type * as Print from 'expo-print';

import type { Bytes } from '@/lib/core/domain/bytes';
import type { FileSharing } from '@/lib/core/services/fileSharing';
import type { PdfPrinter, PrintableDocument } from '@/lib/core/services/pdfPrinter';

import { deleteIfExists, type FileSystemModule } from './fileSystem';

export function createDevicePdfPrinter(
  print: Pick<typeof Print, 'printToFileAsync'>,
  { File }: FileSystemModule,
  fileSharing: FileSharing,
): PdfPrinter {
  async function printPdf({ html, paper: { width, height, margin } }: PrintableDocument): Promise<Bytes> {
    // iOS reads `margins` and ignores the document's `@page` rule; Android does the opposite.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Without `textZoom`, Android's WebView applies the phone's font scale, and every page overflows its sheet.
    const { uri } = await print.printToFileAsync({ html, width, height, margins, textZoom: 100 });
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      deleteIfExists(file);
    }
  }

  return {
    async sharePdf(document) {
      const bytes = await printPdf(document);
      await fileSharing.shareFile({ fileName: document.fileName, mimeType: 'application/pdf', bytes });
    },
  };
}
