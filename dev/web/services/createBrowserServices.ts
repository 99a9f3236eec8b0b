import { createReminderServices } from '@/dev/fakes/reminders/reminderServices';
import type { AppServices } from '@/lib/core/services/appServices';

import { browserAlarmSystem } from './alarmSystem';
import { browserAppLifecycle } from './appLifecycle';
import { browserAuthenticator } from './authenticator';
import { browserClock } from './clock';
import { browserFileSharing } from './fileSharing';
import { browserFileStore } from './fileStore';
import { browserKeyStore } from './keyStore';
import { browserLocaleProvider } from './localeProvider';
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
    fileSharing: browserFileSharing,
    fileStore: browserFileStore,
    hapticFeedback: { playEffect: (effect) => navigator.vibrate?.(effect === 'success' ? 40 : 10) },
    keyStore: browserKeyStore,
    localeProvider: browserLocaleProvider,
    photoPicker: browserPhotoPicker,
    sqlConnectionFactory: browserSqlConnectionFactory,
    tonePlayer: browserTonePlayer,
  };
}
