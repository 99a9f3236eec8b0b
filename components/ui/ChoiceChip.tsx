import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Colors } from '@/lib/theme/colors';
import { BORDER_RADIUS, SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';

interface ChoiceChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function getChoiceStateStyle(isChecked: boolean, colors: Colors): ViewStyle {
  return isChecked
    ? { backgroundColor: colors.actionContainer, borderColor: colors.action }
    : { backgroundColor: colors.surface, borderColor: colors.surface };
}

export function ChoiceChip({
  label,
  role,
  isChecked,
  onPress,
  accessibilityLabel,
  style,
}: ChoiceChipProps): ReactNode {
  const stateStyle = getChoiceStateStyle(isChecked, useColors());
  return (
    <PressableSurface
      role={role}
      aria-checked={isChecked}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.chip, stateStyle, style]}
    >
      <AppText weight="medium" color={isChecked ? 'action' : 'textPrimary'} align="center">
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  chip: { justifyContent: 'center', padding: SPACING.xs, borderWidth: 2, borderRadius: BORDER_RADIUS },
});
