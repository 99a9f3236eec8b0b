import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useExclusiveHandler } from '@/lib/hooks/useExclusiveHandler';
import type { ColorName } from '@/lib/theme/colors';
import { BORDER_RADIUS, SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

const VARIANT_COLORS = {
  primary: { background: 'action', content: 'onAction' },
  tonal: { background: 'actionContainer', content: 'action' },
  secondary: { background: 'surface', content: 'textPrimary' },
  destructive: { background: 'surface', content: 'destructive' },
  text: { background: null, content: 'action' },
} as const satisfies Record<string, { background: ColorName | null; content: ColorName }>;

export interface ButtonProps {
  label: string;
  /** Further presses are ignored while a returned promise is pending. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** The full label for screen readers, when `label` depends on its surroundings. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** Shows a spinner while the promise from `onPress` is pending. */
  showsProgress?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  isDisabled,
  showsProgress,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, content } = VARIANT_COLORS[variant];
  const { runHandler, isBusy } = useExclusiveHandler(onPress);
  const hasSpinner = showsProgress && isBusy;

  return (
    <PressableSurface
      aria-label={accessibilityLabel ?? label}
      aria-busy={hasSpinner}
      disabled={isDisabled}
      onPress={runHandler}
      style={[styles.button, background ? { backgroundColor: colors[background] } : styles.textButton, style]}
    >
      {hasSpinner ? (
        <ActivityIndicator color={colors[content]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={content} size={20} />
      )}
      {label !== '' && (
        <AppText
          weight={variant === 'secondary' ? 'medium' : 'semiBold'}
          color={content}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: BORDER_RADIUS,
  },
  textButton: { paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1 },
});
