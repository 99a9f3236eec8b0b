import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/lib/theme/layout';

interface StepperRowProps {
  previousLabel: string;
  nextLabel: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (offset: -1 | 1) => void;
  /** The current value, shown before the two buttons. */
  children: ReactNode;
}

export function StepperRow({
  previousLabel,
  nextLabel,
  hasPrevious,
  hasNext,
  onStep,
  children,
}: StepperRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View aria-live="polite" style={styles.value}>
        {children}
      </View>
      <IconButton
        icon="chevron-back"
        color={hasPrevious ? 'action' : 'textSecondary'}
        accessibilityLabel={previousLabel}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-forward"
        color={hasNext ? 'action' : 'textSecondary'}
        accessibilityLabel={nextLabel}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  value: { flex: 1 },
});
