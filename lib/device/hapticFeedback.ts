import type * as Haptics from 'expo-haptics';

import type { HapticFeedback } from '@/lib/core/services/hapticFeedback';

export function createDeviceHapticFeedback(haptics: typeof Haptics): HapticFeedback {
  return {
    playEffect(effect) {
      const playback =
        effect === 'success'
          ? haptics.notificationAsync(haptics.NotificationFeedbackType.Success)
          : haptics.selectionAsync();
      // The action has already committed, so a failed effect is ignored.
      playback.catch(() => undefined);
    },
  };
}
