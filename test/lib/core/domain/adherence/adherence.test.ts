import { calculateAdherencePercentage } from '@/lib/core/domain/adherence/adherence';

test.each([
  [0, 0, 0, null],
  [6, 0, 2, 75],
  [6, 1, 1, 75],
  [113, 2, 5, 94],
  [1, 0, 7, 13],
  [29, 0, 171, 15],
  [1319, 0, 1, 99],
  [1, 0, 1319, 1],
  [4, 0, 0, 100],
  [0, 1, 3, 0],
])(
  '%i taken, %i skipped and %i missed give the percentage %p',
  (takenCount, skippedCount, missedCount, expected) => {
    expect(calculateAdherencePercentage({ takenCount, skippedCount, missedCount })).toBe(expected);
  },
);
