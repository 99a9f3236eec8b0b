import type * as Haptics from 'expo-haptics';

import type { HapticFeedback } from '@/lib/core/services/hapticFeedback';

export function createDeviceHapticFeedback(haptics: typeof Haptics): HapticFeedback {
  return {
    playEffect(effect) {
      if (effect === 'success') void haptics.notificationAsync(haptics.NotificationFeedbackType.Success);
      else void haptics.selectionAsync();
    },
  };
}
