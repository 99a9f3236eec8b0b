import { type ReactNode, useEffect, useRef } from 'react';

import { getToneUrl } from '@/dev/web/services/tonePlayer';
import type { AlarmTone } from '@/lib/core/domain/medicines/medicine';

const INITIAL_VOLUME = 0.3;
/** Browsers emit `timeupdate` about four times a second, so the fade takes about ten seconds. */
const VOLUME_STEP = 0.02;

/** Loops the tone while mounted, fading in. */
export function ToneAudio({ tone }: { tone: AlarmTone }): ReactNode {
  const audioRef = useRef<HTMLAudioElement>(null);

  useEffect(() => {
    const audio = audioRef.current as HTMLAudioElement;
    // Browsers refuse to play sound until the page has been clicked once.
    const startPlayback = (): void => void audio.play().catch(() => {});
    audio.volume = INITIAL_VOLUME;
    startPlayback();
    document.addEventListener('click', startPlayback);
    return () => document.removeEventListener('click', startPlayback);
  }, [tone]);

  return (
    <audio
      ref={audioRef}
      src={getToneUrl(tone)}
      loop
      onTimeUpdate={({ currentTarget }) => {
        currentTarget.volume = Math.min(1, currentTarget.volume + VOLUME_STEP);
      }}
    />
  );
}
