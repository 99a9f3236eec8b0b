import { type Instrument, MELODY_SECONDS, type Score } from './scores';

const { exp, min, PI, round, sin, sqrt } = Math;

const SAMPLE_RATE = 22_050;
const MELODY_COUNT = 2;
/** About −15 dBFS: the highest peak then stays about 2 dB below clipping. */
const TARGET_RMS = 0.18;
const WAV_HEADER_BYTE_COUNT = 44;

/** Rises smoothly from 0 to 1 as `progress` does, then stays at 1. */
function easeIn(progress: number): number {
  return sin((PI / 2) * min(1, progress)) ** 2;
}

function sampleNote(instrument: Instrument, midiNote: number, seconds: number): number {
  const { partials, attackSeconds, decaySeconds, durationSeconds, glideRatio } = instrument;
  if (seconds < 0 || seconds >= durationSeconds) return 0;

  const progress = seconds / durationSeconds;
  const frequency = 440 * 2 ** ((midiNote - 69) / 12);
  const phase = 2 * PI * frequency * seconds * (1 + ((glideRatio - 1) * progress) / 2);
  // The release reaches zero, so that neither a note's end nor the loop seam clicks.
  const envelope = easeIn(seconds / attackSeconds) * easeIn((1 - progress) / 0.4);
  return partials.reduce(
    (sum, [frequencyRatio, amplitude]) =>
      sum +
      envelope * amplitude * exp((-seconds * frequencyRatio) / decaySeconds) * sin(phase * frequencyRatio),
    0,
  );
}

/** Encodes 16-bit mono PCM. `writeInt16LE` throws if a sample would clip. */
function encodeWav(samples: number[]): Buffer {
  const wav = Buffer.alloc(WAV_HEADER_BYTE_COUNT + 2 * samples.length);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(2 * SAMPLE_RATE, 28); // Bytes per second
  wav.writeUInt16LE(2, 32); // Bytes per frame
  wav.writeUInt16LE(16, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(2 * samples.length, 40);
  samples.forEach((sample, sampleIndex) =>
    wav.writeInt16LE(round(sample * 32_767), WAV_HEADER_BYTE_COUNT + 2 * sampleIndex),
  );
  return wav;
}

export function synthesizeTone({ gainDb, instrument, notes }: Score): Buffer {
  const melody = Array.from({ length: MELODY_SECONDS * SAMPLE_RATE }, (_, sampleIndex) =>
    notes.reduce(
      (sum, [startSeconds, midiNote]) =>
        sum + sampleNote(instrument, midiNote, sampleIndex / SAMPLE_RATE - startSeconds),
      0,
    ),
  );
  const rms = sqrt(melody.reduce((sum, sample) => sum + sample ** 2, 0) / melody.length);
  const gain = (TARGET_RMS / rms) * 10 ** (gainDb / 20);
  const normalizedMelody = melody.map((sample) => sample * gain);
  return encodeWav(Array.from({ length: MELODY_COUNT }, () => normalizedMelody).flat());
}
