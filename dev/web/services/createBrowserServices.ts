import { createReminderServices } from '@/dev/fakes/reminders/reminderServices';
import type { AppServices } from '@/lib/core/services/appServices';
import { createFakeDrugNames } from '@/test/fakes/drugNames';

import { browserAlarmSystem } from './alarmSystem';
import { browserAppLifecycle } from './appLifecycle';
import { browserAuthenticator } from './authenticator';
import { browserClock } from './clock';
import { browserEntitlements } from './entitlements';
import { browserFileSharing } from './fileSharing';
import { browserFileStore } from './fileStore';
import { browserKeyStore } from './keyStore';
import { browserLocaleProvider } from './localeProvider';
import { browserNetworkStatus } from './networkStatus';
import { browserPdfPrinter } from './pdfPrinter';
import { browserPhotoPicker } from './photoPicker';
import { browserSqlConnectionFactory } from './sqlConnection';
import { browserTonePlayer } from './tonePlayer';

export function createBrowserServices(): AppServices {
  return {
    ...createReminderServices(browserAlarmSystem),
    appLifecycle: browserAppLifecycle,
    // A browser has no app switcher.
    appSwitcherProtection: { setEnabled: () => Promise.resolve() },
    authenticator: browserAuthenticator,
    clock: browserClock,
    crypto,
    drugNames: createFakeDrugNames(),
    entitlements: browserEntitlements,
    fileSharing: browserFileSharing,
    fileStore: browserFileStore,
    hapticFeedback: { playEffect: (effect) => navigator.vibrate?.(effect === 'success' ? 40 : 10) },
    keyStore: browserKeyStore,
    localeProvider: browserLocaleProvider,
    networkStatus: browserNetworkStatus,
    pdfPrinter: browserPdfPrinter,
    photoPicker: browserPhotoPicker,
    sqlConnectionFactory: browserSqlConnectionFactory,
    tonePlayer: browserTonePlayer,
  };
}
