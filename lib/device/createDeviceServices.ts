import NetInfo from '@react-native-community/netinfo';
import * as Audio from 'expo-audio';
import Constants from 'expo-constants';
import * as DocumentPicker from 'expo-document-picker';
import * as FileSystem from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as ImageManipulator from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as LocalAuthentication from 'expo-local-authentication';
import * as Localization from 'expo-localization';
import * as Notifications from 'expo-notifications';
import * as Print from 'expo-print';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import * as SQLite from 'expo-sqlite';
import { AppState, Linking, Platform } from 'react-native';
import QuickCrypto from 'react-native-quick-crypto';

import type { AppServices } from '@/lib/core/services/appServices';
import type { WebCrypto } from '@/lib/core/services/webCrypto';
import { loadDoseAlarmsModule } from '@/modules/dose-alarms';
import { StoreBilling } from '@/modules/store-billing';
import { redrawAndroidWidgets } from '@/widgets/androidWidgets';

import { createDeviceAppLifecycle } from './appLifecycle';
import { createDeviceAppSwitcherProtection } from './appSwitcherProtection';
import { createDeviceAuthenticator } from './authenticator';
import { createDeviceClock } from './clock';
import { createDeviceDoseActionQueue } from './doseActionQueue';
import { createDeviceDrugNames } from './drugNames';
import { createDeviceEntitlements } from './entitlements';
import { createDeviceFileSharing } from './fileSharing';
import { createDeviceFileStore } from './fileStore';
import { createDeviceHapticFeedback } from './hapticFeedback';
import { createDeviceKeyStore } from './keyStore';
import { createDeviceLocaleProvider } from './localeProvider';
import { createDeviceNetworkStatus } from './networkStatus';
import { createDevicePdfPrinter } from './pdfPrinter';
import { createDevicePhotoPicker } from './photoPicker';
import { createDeviceReminders } from './reminders';
import { createDeviceSqlConnectionFactory } from './sqlConnection';
import { TONE_ASSETS } from './toneAssets';
import { createDeviceTonePlayer } from './tonePlayer';
import { createDeviceWidgetPublisher } from './widgetPublisher';

/** Passes the native modules to the adapters, which import only their types and therefore run in Jest. */
export function createDeviceServices(): AppServices {
  const doseAlarms = loadDoseAlarmsModule();
  const clock = createDeviceClock(Localization);
  const doseActionQueue = createDeviceDoseActionQueue(doseAlarms);
  const { drugNameSourceUrl, subscriptionProductIds } = Constants.expoConfig?.extra ?? {};
  const fileSharing = createDeviceFileSharing({
    documentPicker: DocumentPicker,
    fileSystem: FileSystem,
    platform: Platform,
    sharing: Sharing,
  });
  return {
    appLifecycle: createDeviceAppLifecycle(AppState),
    appSwitcherProtection: createDeviceAppSwitcherProtection(ScreenCapture, Platform),
    authenticator: createDeviceAuthenticator(LocalAuthentication),
    clock,
    // The library declares its own CryptoKey class in place of the DOM interface.
    crypto: QuickCrypto as unknown as WebCrypto,
    doseActionQueue,
    drugNames: createDeviceDrugNames(drugNameSourceUrl),
    entitlements: createDeviceEntitlements({
      storeBilling: StoreBilling,
      linking: Linking,
      clock,
      productIds: subscriptionProductIds,
    }),
    fileSharing,
    fileStore: createDeviceFileStore(FileSystem),
    hapticFeedback: createDeviceHapticFeedback(Haptics),
    keyStore: createDeviceKeyStore(SecureStore),
    localeProvider: createDeviceLocaleProvider(Localization),
    networkStatus: createDeviceNetworkStatus(NetInfo),
    pdfPrinter: createDevicePdfPrinter(Print, FileSystem, fileSharing),
    photoPicker: createDevicePhotoPicker({
      fileSystem: FileSystem,
      imageManipulator: ImageManipulator,
      imagePicker: ImagePicker,
    }),
    reminders: createDeviceReminders(doseAlarms, Notifications),
    sqlConnectionFactory: createDeviceSqlConnectionFactory(SQLite, FileSystem),
    tonePlayer: createDeviceTonePlayer(Audio, TONE_ASSETS),
    widgetPublisher: createDeviceWidgetPublisher(doseAlarms, () =>
      redrawAndroidWidgets({ clock, doseActionQueue }),
    ),
  };
}
