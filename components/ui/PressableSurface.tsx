import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/lib/theme/layout';

interface PressableSurfaceProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, the minimum touch size, and pressed and disabled feedback. */
export function PressableSurface({
  role = 'button',
  disabled,
  style,
  ...pressableProps
}: PressableSurfaceProps): ReactNode {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.surface, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  surface: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
