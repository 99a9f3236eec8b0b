import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { SectionedList } from '@/components/ui/SectionedList';
import { formatMedicineLabel } from '@/lib/core/domain/medicines/medicine';
import type { MedicineSummary } from '@/lib/core/usecases/medicines/readMedicineList';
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
    <SectionedList
      items={items}
      getRowKey={({ medicine }) => medicine.id}
      renderRow={(summary) => <MedicineRow {...summary} />}
      header={header}
      footer={footer}
    />
  );
}
