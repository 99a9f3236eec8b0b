import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme/layout';

import { AppText } from './AppText';
import { useInputStyle } from './FieldContainer';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

interface InputButtonProps {
  label: string;
  valueText: string;
  icon: IconName;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function InputButton({ label, valueText, icon, onPress }: InputButtonProps): ReactNode {
  return (
    <PressableSurface
      aria-label={`${label}: ${valueText}`}
      onPress={onPress}
      style={[useInputStyle(), styles.button]}
    >
      <AppText style={styles.value}>{valueText}</AppText>
      <Icon name={icon} size={20} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  value: { flexShrink: 1 },
});
