import type { ReactElement } from 'react';
import { TextWidget, type TextWidgetProps } from 'react-native-android-widget';

import type { ColorName } from '@/lib/theme/colors';
import { FONT_FAMILIES } from '@/lib/theme/typography';

import type { WidgetTheme } from './widgetStyle';

/** A widget cannot grow or scroll, so `maxScale` is lower than in the app. */
const VARIANTS = {
  figure: { fontSize: 28, fontFamily: FONT_FAMILIES.semiBold, maxScale: 1 },
  heading: { fontSize: 17, fontFamily: FONT_FAMILIES.semiBold, maxScale: 1.1 },
  label: { fontSize: 15, fontFamily: FONT_FAMILIES.semiBold, maxScale: 1.25 },
  caption: { fontSize: 14, fontFamily: FONT_FAMILIES.regular, maxScale: 1.2 },
};

interface WidgetTextProps extends Pick<TextWidgetProps, 'text' | 'maxLines' | 'truncate'> {
  theme: WidgetTheme;
  variant: keyof typeof VARIANTS;
  color?: ColorName;
}

export function WidgetText({
  theme,
  variant,
  color = variant === 'caption' ? 'textSecondary' : 'textPrimary',
  ...textProps
}: WidgetTextProps): ReactElement {
  const { fontSize, fontFamily, maxScale } = VARIANTS[variant];
  return (
    <TextWidget
      maxLines={1}
      truncate="END"
      {...textProps}
      allowFontScaling={false}
      style={{
        fontFamily,
        fontSize: fontSize * Math.min(theme.textScale, maxScale),
        color: theme.colors[color],
      }}
    />
  );
}
