export interface Instrument {
  /** Each partial as a multiple of the note's frequency, with its relative amplitude. */
  partials: [frequencyRatio: number, amplitude: number][];
  attackSeconds: number;
  /** The time constant of the exponential decay. */
  decaySeconds: number;
  durationSeconds: number;
  /** The frequency at the end of a note, as a multiple of its initial frequency. */
  glideRatio: number;
}

/** Every melody is this long, and a tone file contains it twice. */
export const MELODY_SECONDS = 4;

export interface Score {
  /** Equalizes the A-weighted levels, since the ear is more sensitive to the higher melodies. */
  gainDb: number;
  instrument: Instrument;
  notes: [startSeconds: number, midiNote: number][];
}

function spaceNotes(startSeconds: number, stepSeconds: number, midiNotes: number[]): Score['notes'] {
  return midiNotes.map((midiNote, noteIndex) => [startSeconds + noteIndex * stepSeconds, midiNote]);
}

/** Keyed by file name. MIDI notes 72 to 93 span 523 to 1,760 Hz, which older ears and phone speakers handle best. */
export const SCORES: Record<string, Score> = {
  morning_chime: {
    gainDb: 0,
    instrument: {
      partials: [
        [1, 1],
        [2, 0.3],
        [3.01, 0.08],
      ],
      attackSeconds: 0.008,
      decaySeconds: 0.7,
      durationSeconds: 2.3,
      glideRatio: 1,
    },
    notes: spaceNotes(0, 0.55, [72, 76, 79, 84]),
  },
  soft_marimba: {
    gainDb: 0,
    instrument: {
      partials: [
        [1, 1],
        [3.93, 0.12],
      ],
      attackSeconds: 0.004,
      decaySeconds: 0.18,
      durationSeconds: 0.7,
      glideRatio: 1,
    },
    notes: [
      ...spaceNotes(0, 0.22, [81, 78, 74, 78, 81, 83]),
      ...spaceNotes(1.76, 0.22, [81, 78, 76, 78, 74, 74]),
    ],
  },
  wren_song: {
    gainDb: -1.9,
    instrument: {
      partials: [
        [1, 1],
        [2, 0.04],
      ],
      attackSeconds: 0.025,
      decaySeconds: 0.3,
      durationSeconds: 0.13,
      glideRatio: 1.2,
    },
    notes: [
      ...spaceNotes(0, 0.26, [86, 89]),
      ...spaceNotes(0.7, 0.13, [90, 88, 90, 88, 90, 85]),
      ...spaceNotes(2.1, 0.26, [89, 86]),
      ...spaceNotes(2.8, 0.13, [88, 87, 86, 85]),
    ],
  },
  calm_pulse: {
    gainDb: 0.5,
    instrument: {
      partials: [
        [1, 1],
        [1.5, 0.45],
        [2, 0.15],
      ],
      attackSeconds: 0.35,
      decaySeconds: 3,
      durationSeconds: 0.95,
      glideRatio: 1,
    },
    notes: spaceNotes(0, 1.1, [75, 75, 75]),
  },
};
