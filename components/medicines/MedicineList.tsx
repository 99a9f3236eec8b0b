import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { listContentStyle } from '@/components/ui/ScreenContainer';
import { Section } from '@/components/ui/Section';
import { formatMedicineLabel } from '@/lib/core/domain/medicines/medicine';
import type { MedicineSummary } from '@/lib/core/usecases/medicines/readMedicineList';
import { SPACING } from '@/lib/theme/layout';
import { useIsNarrowLayout } from '@/lib/theme/useIsNarrowLayout';

import { MedicinePicture } from './MedicinePicture';

/** A string is a section heading. */
type MedicineListItem = MedicineSummary | string;

function MedicineRow({ medicine, scheduleText }: MedicineSummary): ReactNode {
  const isNarrow = useIsNarrowLayout();
  return (
    <ListRow
      leading={!isNarrow && <MedicinePicture medicine={medicine} isEnlargeable={false} />}
      title={formatMedicineLabel(medicine)}
      subtitle={scheduleText}
      onPress={() => router.navigate(`/medicine/${medicine.id}`)}
    />
  );
}

function renderItem({ item }: { item: MedicineListItem }): ReactElement {
  if (typeof item === 'string') {
    return (
      <View style={styles.heading}>
        <Section title={item} />
      </View>
    );
  }
  return <MedicineRow {...item} />;
}

export function MedicineList({
  items,
  header,
  footer,
}: {
  items: MedicineListItem[];
  header?: ReactElement;
  footer?: ReactElement | null;
}): ReactNode {
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.medicine.id)}
      getItemType={(item) => typeof item}
      // By default the list scrolls to keep its former first row in place, which hides a row added above it.
      maintainVisibleContentPosition={{ disabled: true }}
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
  header: { paddingTop: SPACING.xs },
  footer: { paddingTop: SPACING.xl },
});
