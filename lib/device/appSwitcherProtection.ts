import type * as ScreenCapture from 'expo-screen-capture';
import type { Platform } from 'react-native';

import type { AppSwitcherProtection } from '@/lib/core/services/appSwitcherProtection';

const MAX_BLUR_INTENSITY = 1;

export function createDeviceAppSwitcherProtection(
  screenCapture: typeof ScreenCapture,
  platform: Pick<typeof Platform, 'OS'>,
): AppSwitcherProtection {
  return {
    setEnabled(isEnabled) {
      if (platform.OS === 'ios') {
        return isEnabled
          ? screenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
          : screenCapture.disableAppSwitcherProtectionAsync();
      }
      // FLAG_SECURE, which also blocks screenshots.
      return isEnabled ? screenCapture.preventScreenCaptureAsync() : screenCapture.allowScreenCaptureAsync();
    },
  };
}
