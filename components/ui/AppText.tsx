import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { preventUnitWrap } from '@/lib/core/domain/text/preventUnitWrap';
import type { ColorName } from '@/lib/theme/colors';
import { FONT_FAMILIES, type FontWeight, TEXT_VARIANTS, type TextVariant } from '@/lib/theme/typography';
import { useColors } from '@/lib/theme/useColors';

interface AppTextProps extends Omit<TextProps, 'maxFontSizeMultiplier'> {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  weight,
  color = 'textPrimary',
  align,
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  const definition = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={definition.maxScale}
      style={[
        textVariantStyles[variant],
        { color: colors[color], fontFamily: FONT_FAMILIES[weight ?? definition.weight], textAlign: align },
        style,
      ]}
      {...textProps}
    >
      {typeof children === 'string' ? preventUnitWrap(children) : children}
    </Text>
  );
}

function createVariantStyle(variant: TextVariant, extraStyle?: TextStyle): TextStyle {
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return { fontSize, lineHeight, ...extraStyle };
}

const textVariantStyles = StyleSheet.create({
  figure: createVariantStyle('figure', { letterSpacing: -2, fontVariant: ['tabular-nums'] }),
  title: createVariantStyle('title', { letterSpacing: -0.6 }),
  heading: createVariantStyle('heading', { letterSpacing: -0.2 }),
  body: createVariantStyle('body'),
  caption: createVariantStyle('caption'),
  compactCaption: createVariantStyle('compactCaption'),
  tabLabel: createVariantStyle('tabLabel'),
});
