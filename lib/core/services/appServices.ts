import type { AppLifecycle } from './appLifecycle';
import type { AppSwitcherProtection } from './appSwitcherProtection';
import type { Authenticator } from './authenticator';
import type { Clock } from './clock';
import type { DoseActionQueue } from './doseActionQueue';
import type { DrugNames } from './drugNames';
import type { Entitlements } from './entitlements';
import type { FileSharing } from './fileSharing';
import type { FileStore } from './fileStore';
import type { HapticFeedback } from './hapticFeedback';
import type { KeyStore } from './keyStore';
import type { LocaleProvider } from './localeProvider';
import type { NetworkStatus } from './networkStatus';
import type { PdfPrinter } from './pdfPrinter';
import type { PhotoPicker } from './photoPicker';
import type { Reminders } from './reminders';
import type { SqlConnectionFactory } from './sqlConnection';
import type { TonePlayer } from './tonePlayer';
import type { WebCrypto } from './webCrypto';
import type { WidgetPublisher } from './widgetPublisher';

/** Everything outside the app. Each entry point builds one and passes it to `registerApp`. */
export interface AppServices {
  appLifecycle: AppLifecycle;
  appSwitcherProtection: AppSwitcherProtection;
  authenticator: Authenticator;
  clock: Clock;
  crypto: WebCrypto;
  doseActionQueue: DoseActionQueue;
  drugNames: DrugNames;
  entitlements: Entitlements;
  fileSharing: FileSharing;
  fileStore: FileStore;
  hapticFeedback: HapticFeedback;
  keyStore: KeyStore;
  localeProvider: LocaleProvider;
  networkStatus: NetworkStatus;
  pdfPrinter: PdfPrinter;
  photoPicker: PhotoPicker;
  reminders: Reminders;
  sqlConnectionFactory: SqlConnectionFactory;
  tonePlayer: TonePlayer;
  widgetPublisher: WidgetPublisher;
}
