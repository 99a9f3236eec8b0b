import type { ReactElement } from 'react';
import { TextWidget, type TextWidgetProps } from 'react-native-android-widget';

import type { ColorName } from '@/lib/theme/colors';

import { getFontSize, TEXT_VARIANTS, type TextVariant, type WidgetTheme } from './widgetStyle';

interface WidgetTextProps extends Pick<TextWidgetProps, 'text' | 'maxLines' | 'truncate'> {
  theme: WidgetTheme;
  variant: TextVariant;
  color?: ColorName;
}

export function WidgetText({
  theme,
  variant,
  color = variant === 'caption' ? 'textSecondary' : 'textPrimary',
  ...textProps
}: WidgetTextProps): ReactElement {
  return (
    <TextWidget
      maxLines={1}
      truncate="END"
      {...textProps}
      allowFontScaling={false}
      style={{
        fontFamily: TEXT_VARIANTS[variant].fontFamily,
        fontSize: getFontSize(variant, theme.textScale),
        color: theme.colors[color],
      }}
    />
  );
}
