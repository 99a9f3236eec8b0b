import type { Paper } from '@/lib/core/domain/paper';

export interface PrintableDocument {
  /** Self-contained: it has no scripts and refers to no other resource. */
  html: string;
  paper: Paper;
  fileName: string;
}

export interface PdfPrinter {
  /** Prints the document to a PDF file and opens the share sheet. No copy of the file is kept. */
  sharePdf: (document: PrintableDocument) => Promise<void>;
}
