import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/layout';

import { listContentStyle } from './ScreenContainer';
import { Section } from './Section';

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

/** Renders only the rows near the viewport. It scrolls itself, so its `ScreenContainer` must not. */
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
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : getRowKey(item))}
      getItemType={(item) => typeof item}
      // By default the list scrolls to keep its former first row in place, which hides a row added above it.
      maintainVisibleContentPosition={{ disabled: true }}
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
