import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

export function RowContainer({ children }: { children: ReactNode }): ReactNode {
  return (
    <View role="listitem" style={[styles.row, { borderBottomColor: useColors().divider }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    marginBottom: SPACING.xs,
    borderBottomWidth: 1,
  },
});
