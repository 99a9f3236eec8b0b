import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { SPACING } from '@/lib/theme/layout';

interface StepperRowProps {
  previousLabel: string;
  nextLabel: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (offset: -1 | 1) => void;
  /** The text of `children`, which is announced after a step. */
  valueText: string;
  /** The current value, shown before the two buttons. */
  children: ReactNode;
}

export function StepperRow({
  previousLabel,
  nextLabel,
  hasPrevious,
  hasNext,
  onStep,
  valueText,
  children,
}: StepperRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <LiveRegion message={valueText} isInitiallySilent style={styles.value}>
        {children}
      </LiveRegion>
      <IconButton
        icon="chevron-back"
        color={hasPrevious ? 'action' : 'textSecondary'}
        accessibilityLabel={previousLabel}
        isDisabled={!hasPrevious}
        allowsRepeatedTaps
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-forward"
        color={hasNext ? 'action' : 'textSecondary'}
        accessibilityLabel={nextLabel}
        isDisabled={!hasNext}
        allowsRepeatedTaps
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  value: { flex: 1 },
});
