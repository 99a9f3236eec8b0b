import type { PrintableDocument } from '@/lib/core/services/pdfPrinter';

export function createFakePdfPrinter() {
  const sharedDocuments: PrintableDocument[] = [];
  return {
    sharedDocuments,
    sharePdf: async (document: PrintableDocument) => void sharedDocuments.push(document),
  };
}
