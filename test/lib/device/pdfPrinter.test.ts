import { getRegionalPaper } from '@/lib/core/domain/paper';
import { createDevicePdfPrinter } from '@/lib/device/pdfPrinter';
import { createFakeExpoFileSystem } from '@/test/fakes/expoFileSystem';
import { createFakeFileSharing } from '@/test/fakes/fileSharing';
import { createTemporaryDirectory } from '@/test/support/cleanup';

test("sharePdf shares the printed bytes under the document's file name and deletes expo-print's copy", async () => {
  const fileSystem = createFakeExpoFileSystem(createTemporaryDirectory());
  const fileSharing = createFakeFileSharing();
  const printedFile = new fileSystem.File(fileSystem.Paths.cache, 'printed.pdf');
  const printToFileAsync = jest.fn(async () => {
    printedFile.write(Uint8Array.of(1, 2, 3));
    return { uri: printedFile.uri, numberOfPages: 1 };
  });

  const pdfPrinter = createDevicePdfPrinter({ printToFileAsync }, fileSystem as never, fileSharing);
  await pdfPrinter.sharePdf({ html: '<p>', paper: getRegionalPaper('GB'), fileName: 'report.pdf' });

  const margins = { top: 36, right: 36, bottom: 36, left: 36 };
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    margins,
    textZoom: 100,
  });
  expect(fileSharing.sharedFiles).toEqual([
    { fileName: 'report.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(1, 2, 3) },
  ]);
  expect(printedFile.exists).toBe(false);
});
