import calmPulse from '@/assets/tones/calm_pulse.wav';
import morningChime from '@/assets/tones/morning_chime.wav';
import softMarimba from '@/assets/tones/soft_marimba.wav';
import wrenSong from '@/assets/tones/wren_song.wav';
import type { AlarmTone } from '@/lib/core/domain/medicines/medicine';

export const TONE_ASSETS: Record<AlarmTone, number> = {
  1: morningChime,
  2: softMarimba,
  3: wrenSong,
  4: calmPulse,
};
