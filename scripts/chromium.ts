import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Returns `CHROMIUM_PATH`, or the first Chromium executable on `PATH`. */
function findChromium(): string {
  const candidatePaths = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find((path) => existsSync(path));
  if (!executablePath)
    throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}; install Chromium or set CHROMIUM_PATH`);
  return executablePath;
}

export function getChromiumLaunchOptions(): { executablePath: string; args: string[] } {
  // Without hinting, text has the same widths as on a phone. Only localhost resolves.
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--font-render-hinting=none',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
    ],
  };
}
