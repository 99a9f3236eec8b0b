import { Asset } from 'expo-asset';

import type { AlarmTone } from '@/lib/core/domain/medicines/medicine';
import type { TonePlayer } from '@/lib/core/services/tonePlayer';
import { TONE_ASSETS } from '@/lib/device/toneAssets';

export function getToneUrl(tone: AlarmTone): string {
  return Asset.fromModule(TONE_ASSETS[tone]).uri;
}

export const browserTonePlayer: TonePlayer = {
  playTone(tone, onFinish) {
    const audio = new Audio(getToneUrl(tone));
    audio.onended = onFinish;
    // The promise rejects when the tone is stopped before it has loaded.
    audio.play().catch(() => {});
    return () => audio.pause();
  },
};
