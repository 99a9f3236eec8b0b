import { join } from 'node:path';

import { createFakeEntitlements } from '@/dev/fakes/entitlements';
import type { AppServices } from '@/lib/core/services/appServices';

import { createFakeAppLifecycle } from './appLifecycle';
import { createFakeAuthenticator } from './authenticator';
import { createFakeClock, DEFAULT_TIME_ZONE } from './clock';
import { createFakeDrugNames } from './drugNames';
import { createFakeFileSharing } from './fileSharing';
import { createDirectoryFileStore } from './fileStore';
import { createFakeKeyStore } from './keyStore';
import { LOCALES } from './locales';
import { createFakeNetworkStatus } from './networkStatus';
import { createFakePhotoPicker } from './photoPicker';
import { createFakeReminderServices } from './reminders';
import { createSqlCipherConnectionFactory } from './sqlConnection';

export interface TestServicesOptions {
  /** `YYYY-MM-DD HH:mm` in `timeZone`. */
  now?: string;
  timeZone?: string;
  languageTag?: keyof typeof LOCALES;
  /** Benchmarks enable it, so that a commit waits for the disk as on a phone. */
  isFsyncEnabled?: boolean;
}

export function createTestServices(
  dataDirectory: string,
  {
    now = '2026-06-10 07:00',
    timeZone = DEFAULT_TIME_ZONE,
    languageTag = 'en-GB',
    isFsyncEnabled = false,
  }: TestServicesOptions = {},
) {
  const clock = createFakeClock(now, timeZone);
  return {
    ...createFakeReminderServices(clock),
    appLifecycle: createFakeAppLifecycle(),
    appSwitcherProtection: { async setEnabled() {} },
    authenticator: createFakeAuthenticator(),
    clock,
    crypto,
    drugNames: createFakeDrugNames(),
    entitlements: createFakeEntitlements(clock),
    fileSharing: createFakeFileSharing(),
    fileStore: createDirectoryFileStore(dataDirectory),
    hapticFeedback: { playEffect() {} },
    keyStore: createFakeKeyStore(),
    localeProvider: { getLocaleSettings: () => LOCALES[languageTag] },
    networkStatus: createFakeNetworkStatus(),
    pdfPrinter: { async sharePdf() {} },
    photoPicker: createFakePhotoPicker(),
    sqlConnectionFactory: createSqlCipherConnectionFactory(
      join(dataDirectory, 'dosewren.db'),
      isFsyncEnabled,
    ),
    tonePlayer: { playTone: () => () => {} },
  } satisfies AppServices;
}
