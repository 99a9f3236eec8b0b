import { readFileSync } from 'node:fs';

import { MELODY_SECONDS, SCORES } from '@/scripts/tones/scores';
import { synthesizeTone } from '@/scripts/tones/synthesizeTone';

const { abs, cos, hypot, log10, max, min, PI, sin, sqrt } = Math;
const FRAME_LENGTH = 256;

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

/** Returns the energy per frequency bin, summed over Hann-windowed frames with the Goertzel algorithm. */
function calculateSpectrum(samples: number[], sampleRate: number) {
  const melodySamples = Float64Array.from(samples.slice(0, MELODY_SECONDS * sampleRate));
  const windowedSamples = melodySamples.map(
    (sample, index) => sample * sin((PI * index) / FRAME_LENGTH) ** 2,
  );
  return Array.from({ length: FRAME_LENGTH / 2 }, (_, binIndex) => {
    const coefficient = 2 * cos((2 * PI * binIndex) / FRAME_LENGTH);
    let energy = 0;
    for (let frameStart = 0; frameStart < windowedSamples.length; frameStart += FRAME_LENGTH) {
      let current = 0;
      let previous = 0;
      for (const sample of windowedSamples.subarray(frameStart, frameStart + FRAME_LENGTH)) {
        const next = sample + coefficient * current - previous;
        previous = current;
        current = next;
      }
      energy += current ** 2 + previous ** 2 - coefficient * current * previous;
    }
    return { frequency: (binIndex * sampleRate) / FRAME_LENGTH, energy };
  });
}

/** Returns the A-weighting curve's amplitude gain. */
function getAWeight(frequency: number) {
  const square = frequency ** 2;
  return (
    (12_194 ** 2 * square ** 2) /
    ((square + 20.6 ** 2) * sqrt((square + 107.7 ** 2) * (square + 737.9 ** 2)) * (square + 12_194 ** 2))
  );
}

const tones = Object.entries(SCORES).map(([fileName, score]) => {
  const wav = readFileSync(`assets/tones/${fileName}.wav`);
  const sampleRate = wav.readUInt32LE(24);
  const samples = Array.from(
    { length: wav.readUInt32LE(40) / 2 },
    (_, index) => wav.readInt16LE(44 + 2 * index) / 32_768,
  );
  return { fileName, score, wav, sampleRate, samples, spectrum: calculateSpectrum(samples, sampleRate) };
});

describe.each(tones)('$fileName', ({ score, wav, sampleRate, samples, spectrum }) => {
  test('is the output of the synthesis script', () => {
    expect(synthesizeTone(score).equals(wav)).toBe(true);
  });

  test('is under 30 seconds long, does not clip and is silent at the loop seam', () => {
    expect(samples.length / sampleRate).toBeLessThan(30);
    expect(samples.every((sample) => abs(sample) < 0.99)).toBe(true);
    expect(max(...[...samples.slice(-20), ...samples.slice(0, 2)].map(abs))).toBeLessThan(0.001);
  });

  test('has over 95% of its energy between 500 and 2,000 Hz', () => {
    const bandBins = spectrum.filter(({ frequency }) => frequency >= 500 && frequency <= 2_000);
    const totalEnergy = sumValues(spectrum.map(({ energy }) => energy));
    expect(sumValues(bandBins.map(({ energy }) => energy)) / totalEnergy).toBeGreaterThan(0.95);
  });
});

test('the four tones are within 0.5 dB of each other in A-weighted level', () => {
  const levels = tones.map(
    ({ spectrum }) =>
      10 * log10(sumValues(spectrum.map(({ frequency, energy }) => energy * getAWeight(frequency) ** 2))),
  );
  expect(levels).toHaveLength(4);
  expect(max(...levels) - min(...levels)).toBeLessThan(0.5);
});

test('no two tones have a similar spectrum', () => {
  const unitVectors = tones.map(({ spectrum }) => {
    const length = hypot(...spectrum.map(({ energy }) => energy));
    return spectrum.map(({ energy }) => energy / length);
  });
  const similarities = unitVectors.flatMap((first, toneIndex) =>
    unitVectors
      .slice(toneIndex + 1)
      .map((second) => sumValues(first.map((value, binIndex) => value * (second[binIndex] ?? 0)))),
  );
  expect(max(...similarities)).toBeLessThan(0.85);
});
