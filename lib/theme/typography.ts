export const FONT_FAMILIES = {
  regular: 'GolosText_400Regular',
  medium: 'GolosText_500Medium',
  semiBold: 'GolosText_600SemiBold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TextVariantDefinition {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  /** The limit on the phone's text size setting. Large text scales less, as it does in the system. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  figure: { fontSize: 52, lineHeight: 56, weight: 'medium', maxScale: 1.2 },
  title: { fontSize: 30, lineHeight: 36, weight: 'semiBold', maxScale: 1.4 },
  heading: { fontSize: 20, lineHeight: 26, weight: 'semiBold', maxScale: 1.8 },
  body: { fontSize: 17, lineHeight: 24, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 15, lineHeight: 20, weight: 'regular', maxScale: 2 },
  /** For text whose space cannot grow: a fixed header or footer, a calendar cell, a chart axis. */
  compactCaption: { fontSize: 15, lineHeight: 19, weight: 'regular', maxScale: 1.4 },
  tabLabel: { fontSize: 12, lineHeight: 16, weight: 'regular', maxScale: 1 },
} as const satisfies Record<string, TextVariantDefinition>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
