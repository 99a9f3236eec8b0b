import { readFileSync } from 'node:fs';

import type { PreviewApp } from './previewApp';

export const FIXTURE_PASSCODE = '048213';

export function readFixtureFile(name: 'backup' | 'package') {
  return readFileSync(`test/fixtures/version-1/${name}.dosewren`);
}

export function getPasscodeText(app: PreviewApp) {
  return app.getText(/^\d{3} \d{3}$/);
}

/** Presses a button that opens the file dialog, and picks a file with that content. */
export async function pickFile(
  app: PreviewApp,
  buttonName: string,
  buffer: Buffer,
  name = 'renamed (1).txt',
) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** Presses a button that opens the share sheet, and returns the shared file's content. */
export async function receiveSharedFile(app: PreviewApp, buttonName: string) {
  const download = app.page.waitForEvent('download');
  await app.pressButton(buttonName);
  return readFileSync(await (await download).path());
}

/** Returns a 2000 × 1500 JPEG of a tablet, with `metadataText` in a comment segment. */
export async function drawPhoto(app: PreviewApp, metadataText: string) {
  const dataUri = await app.page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2000, height: 1500 });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.fillStyle = '#7a5c44';
    context.fillRect(0, 0, 2000, 1500);
    context.fillStyle = '#f6d9df';
    context.arc(1000, 750, 450, 0, 2 * Math.PI);
    context.fill();
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(dataUri.split(',')[1] ?? '', 'base64');
  const segmentHeader = Buffer.of(0xff, 0xfe, 0, metadataText.length + 2);
  return Buffer.concat([jpeg.subarray(0, 2), segmentHeader, Buffer.from(metadataText), jpeg.subarray(2)]);
}

/** Returns every key and value in localStorage, sessionStorage and IndexedDB as text. */
export function readBrowserStorage(app: PreviewApp) {
  return app.page.evaluate(async () => {
    const awaitResult = (request: IDBRequest) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const contents: unknown[] = [{ ...localStorage }, { ...sessionStorage }];
    for (const { name = '' } of await indexedDB.databases()) {
      const database = (await awaitResult(indexedDB.open(name))) as IDBDatabase;
      const store = database.transaction('values').objectStore('values');
      contents.push(await Promise.all([store.getAllKeys(), store.getAll()].map(awaitResult)));
    }
    const isBinary = (value: unknown) => value instanceof ArrayBuffer || ArrayBuffer.isView(value);
    return JSON.stringify(contents, (_, value) =>
      isBinary(value) ? new TextDecoder('latin1').decode(value) : value,
    );
  });
}
