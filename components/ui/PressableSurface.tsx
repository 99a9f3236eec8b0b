import { type ReactNode, use, useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { TapGuardContext } from '@/lib/hooks/tapGuardContext';
import { MIN_TOUCH_SIZE } from '@/lib/theme/layout';

interface PressableSurfaceProps extends Omit<PressableProps, 'style'> {
  /** For a control that users press several times in a row, such as a stepper. */
  allowsRepeatedTaps?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, the minimum touch size, pressed and disabled feedback, and the double-tap guard. */
export function PressableSurface({
  role = 'button',
  disabled,
  allowsRepeatedTaps,
  onPress,
  style,
  ...pressableProps
}: PressableSurfaceProps): ReactNode {
  const controlRef = useRef<View>(null);
  const { blockControlArea } = use(TapGuardContext);
  return (
    <Pressable
      ref={controlRef}
      role={role}
      disabled={disabled}
      onPress={(event) => {
        if (controlRef.current && !allowsRepeatedTaps) blockControlArea(controlRef.current);
        onPress?.(event);
      }}
      style={({ pressed }) => [styles.surface, disabled && styles.disabled, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  surface: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
