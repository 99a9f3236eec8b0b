/** Copies the WebAssembly builds of Skia and SQLite to the directory that the browser preview serves. */
import { copyFileSync } from 'node:fs';
import { basename, join } from 'node:path';

for (const modulePath of ['canvaskit-wasm/bin/full/canvaskit.wasm', 'sql.js/dist/sql-wasm-browser.wasm']) {
  copyFileSync(require.resolve(modulePath), join('dev/web/public', basename(modulePath)));
}
