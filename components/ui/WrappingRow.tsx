import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/layout';

/** Gives its children about equal widths, and wraps them onto more lines when their text does not fit. */
export function WrappingRow({ children }: { children: ReactNode }): ReactNode {
  const minWidth = `${80 / Children.toArray(children).length}%` as const;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={[styles.cell, { minWidth }]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
