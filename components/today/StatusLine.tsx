import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DoseStateIcon } from '@/components/doses/DoseStateIcon';
import { AppText } from '@/components/ui/AppText';
import type { DoseState } from '@/lib/core/domain/doses/dose';
import type { ColorName } from '@/lib/theme/colors';
import { SPACING } from '@/lib/theme/layout';

const STATE_COLORS: Partial<Record<DoseState, ColorName>> = { taken: 'success', missed: 'warning' };

export function StatusLine({ state, text }: { state: DoseState; text: string }): ReactNode {
  return (
    <View style={styles.line}>
      <DoseStateIcon state={state} size={18} />
      <AppText variant="caption" color={STATE_COLORS[state] ?? 'textSecondary'} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, flexShrink: 1 },
  text: { flexShrink: 1 },
});
