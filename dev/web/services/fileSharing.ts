import type { FileSharing } from '@/lib/core/services/fileSharing';

/** Opens the browser's file dialog. `accept` is the attribute of `<input type="file">`. */
export function selectBrowserFile(accept = ''): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** A download stands in for the share sheet. */
export const browserFileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
  async pickFile(maxByteCount) {
    const file = await selectBrowserFile();
    if (!file) return { status: 'cancelled' };
    if (file.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', bytes: new Uint8Array(await file.arrayBuffer()) };
  },
};
