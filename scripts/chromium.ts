import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

const DISABLED_FEATURES = [
  // Each of these starts a renderer process for every browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // Chromium reads only the last `--disable-features`, so these are repeated from Playwright's.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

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
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      '--font-render-hinting=none',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
    ],
  };
}
