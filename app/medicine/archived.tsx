import type { ReactNode } from 'react';

import { MedicineList } from '@/components/medicines/MedicineList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { readMedicineList } from '@/lib/core/usecases/medicines/readMedicineList';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';

export default function ArchivedMedicinesScreen(): ReactNode {
  const { archived } = useReadModel(readMedicineList);
  const isEmpty = archived.length === 0;
  return (
    <ScreenContainer isScrollable={isEmpty} title={translateText('medicines.archive.title')}>
      {isEmpty ? (
        <EmptyState
          icon="archive-outline"
          title={translateText('medicines.archive.emptyTitle')}
          message={translateText('medicines.archive.emptyMessage')}
        />
      ) : (
        <MedicineList items={archived} />
      )}
    </ScreenContainer>
  );
}
