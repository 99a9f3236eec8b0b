import { AppRegistry } from 'react-native';

import type { AppServices } from '@/lib/core/services/appServices';
import { synchronizeInBackground } from '@/lib/runtime/synchronizeInBackground';
import { HEADLESS_TASK_NAME } from '@/modules/dose-alarms';

/** Lets Android commit queued actions and renew the reminder plan without the app being opened. */
export function registerHeadlessTask(services: AppServices): void {
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => () => synchronizeInBackground(services));
}
