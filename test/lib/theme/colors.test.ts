import { COLOR_SCHEMES } from '@/lib/theme/colors';

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ['textPrimary', 'textSecondary', 'action', 'success', 'warning', 'destructive'];
const BACKGROUND_COLORS = ['background', 'surface', 'actionContainer', 'warningContainer'];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((foreground) => BACKGROUND_COLORS.map((background) => [foreground, background])),
  ['onAction', 'action'],
];

test('calculateContrastRatio matches the WCAG reference values', () => {
  expect(calculateContrastRatio('#000000', '#FFFFFF')).toBe(21);
  expect(calculateContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(COLOR_SCHEMES))('%s colors', (_schemeName, colors) => {
  const listPairsBelow = (pairs, minRatio) =>
    pairs.filter(
      ([foreground, background]) => calculateContrastRatio(colors[foreground], colors[background]) < minRatio,
    );

  test('text has a contrast ratio of at least 4.5 on every background', () => {
    expect(listPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test('control outlines have a contrast ratio of at least 3', () => {
    expect(
      listPairsBelow(
        [
          ['outline', 'background'],
          ['outline', 'surface'],
        ],
        3,
      ),
    ).toEqual([]);
  });
});
