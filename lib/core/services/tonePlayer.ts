import type { AlarmTone } from '@/lib/core/domain/medicines/medicine';

type StopPlayback = () => void;

/** Previews tones inside the app. Alarms are played by native code. */
export interface TonePlayer {
  /** Plays `tone` once, then calls `onFinish`. The caller must call the result, which also frees the player. */
  playTone: (tone: AlarmTone, onFinish: () => void) => StopPlayback;
}
