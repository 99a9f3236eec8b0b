import type { PdfPrinter } from '@/lib/core/services/pdfPrinter';

const FRAME_ID = 'print-frame';

/** The browser's print dialog, which can save a PDF, stands in for the share sheet. */
export const browserPdfPrinter: PdfPrinter = {
  async sharePdf({ html }) {
    // Some browsers return from `print` while the dialog still reads the frame, so it stays until the next call.
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
    frame.sandbox.add('allow-modals', 'allow-same-origin');
    frame.style.cssText = 'position: fixed; visibility: hidden';
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
