import type { ClickActionProps, FlexWidgetStyle, HexColor } from 'react-native-android-widget';

import type { WidgetLabels } from '@/lib/core/domain/widgets/widgetSnapshot';
import type { ColorName } from '@/lib/theme/colors';
import { FONT_FAMILIES } from '@/lib/theme/typography';

export const WIDGET_PADDING = 14;
export const HEADER_HEIGHT = 44;
export const MIN_ROW_HEIGHT = 52;

/** A widget cannot grow or scroll, so `maxScale` is lower than in the app. */
export const TEXT_VARIANTS = {
  figure: { fontSize: 28, fontFamily: FONT_FAMILIES.semiBold, maxScale: 1 },
  heading: { fontSize: 17, fontFamily: FONT_FAMILIES.semiBold, maxScale: 1.1 },
  label: { fontSize: 15, fontFamily: FONT_FAMILIES.semiBold, maxScale: 1.25 },
  caption: { fontSize: 14, fontFamily: FONT_FAMILIES.regular, maxScale: 1.2 },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const OPEN_TODAY_ACTION: ClickActionProps = {
  clickAction: 'OPEN_URI',
  clickActionData: { uri: 'dosewren:///' },
};

/** Passed as a prop, because the library calls widget components as plain functions, without hooks. */
export interface WidgetTheme {
  colors: Record<ColorName, HexColor>;
  textScale: number;
}

export function getRootStyle({ colors }: WidgetTheme): FlexWidgetStyle {
  return {
    width: 'match_parent',
    height: 'match_parent',
    borderRadius: 22,
    backgroundColor: colors.background,
  };
}

export function getFontSize(variant: TextVariant, textScale: number): number {
  const { fontSize, maxScale } = TEXT_VARIANTS[variant];
  return fontSize * Math.min(textScale, maxScale);
}

/** The width is estimated instead of measured, because a `TakenOverlay` needs it before the button is drawn. */
export function getTakeButtonSize(takeLabel: string, textScale: number): { width: number; height: number } {
  const characterWidth = getFontSize('label', textScale) / 2;
  return { width: Math.ceil(takeLabel.length * characterWidth) + 40, height: 48 };
}

export function formatTakenLabel(labels: WidgetLabels): string {
  return `✓ ${labels.taken}`;
}
