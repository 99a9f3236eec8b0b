import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';

import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  allowsRepeatedTaps?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  isDisabled,
  allowsRepeatedTaps,
  style,
}: IconButtonProps): ReactNode {
  return (
    <PressableSurface
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      allowsRepeatedTaps={allowsRepeatedTaps}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon name={icon} color={color} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
