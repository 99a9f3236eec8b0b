import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/layout';

import { listContentStyle } from './ScreenContainer';
import { Section } from './Section';

/** In viewport heights. */
const WINDOW_SIZE = 3;

interface SectionedListProps<Row> {
  /** A string is a section heading, and must be unique. */
  items: (Row | string)[];
  getRowKey: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement | null;
}

/** Returns no items for a section without rows. */
export function createSection<Row>(title: string, rows: Row[]): (Row | string)[] {
  return rows.length === 0 ? [] : [title, ...rows];
}

/**
 * Renders only the rows near the viewport. It scrolls itself, so its `ScreenContainer` must not. FlashList would
 * mount an inserted row last, so the focus order would differ from the visual order.
 */
export function SectionedList<Row extends object>({
  items,
  getRowKey,
  renderRow,
  header,
  footer,
}: SectionedListProps<Row>): ReactNode {
  function renderItem({ item }: { item: Row | string }): ReactElement {
    if (typeof item !== 'string') return renderRow(item);
    return (
      <View style={styles.heading}>
        <Section title={item} />
      </View>
    );
  }

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : getRowKey(item))}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listContentStyle}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg },
  header: { paddingTop: SPACING.xs, gap: SPACING.lg },
  footer: { paddingTop: SPACING.xl },
});
