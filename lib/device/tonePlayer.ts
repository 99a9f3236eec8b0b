import type * as Audio from 'expo-audio';

import type { AlarmTone } from '@/lib/core/domain/medicines/medicine';
import type { TonePlayer } from '@/lib/core/services/tonePlayer';

export function createDeviceTonePlayer(
  audio: Pick<typeof Audio, 'createAudioPlayer' | 'setAudioModeAsync'>,
  toneAssets: Record<AlarmTone, number>,
): TonePlayer {
  return {
    playTone(tone, onFinish) {
      let isStopped = false;
      const player = audio.createAudioPlayer(toneAssets[tone]);
      const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
        if (didJustFinish) onFinish();
      });
      audio
        .setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' })
        .then(() => {
          if (!isStopped) player.play();
        })
        .catch(onFinish);

      return () => {
        isStopped = true;
        subscription.remove();
        player.pause();
        player.release();
      };
    },
  };
}
