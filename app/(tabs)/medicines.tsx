import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MedicineList } from '@/components/medicines/MedicineList';
import { TimeZoneNote } from '@/components/medicines/TimeZoneNote';
import { AddButton } from '@/components/ui/AddButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkRow } from '@/components/ui/LinkRow';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { createSection } from '@/components/ui/SectionedList';
import { readMedicineList } from '@/lib/core/usecases/medicines/readMedicineList';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';

function openNewMedicine(): void {
  router.navigate('/medicine/new');
}

export default function MedicinesScreen(): ReactNode {
  const groups = useReadModel(readMedicineList);
  const sections = (['paused', 'ended'] as const).flatMap((group) =>
    createSection(translateText(`medicines.groups.${group}`), groups[group]),
  );
  const items = [...groups.active, ...sections];
  const isEmpty = items.length === 0;
  const archiveLink =
    groups.archived.length > 0 ? (
      <LinkRow
        href="/medicine/archived"
        icon="archive-outline"
        title={translateText('medicines.archive.title')}
        subtitle={translateText('medicines.archive.count', { count: groups.archived.length })}
      />
    ) : null;
  const addButton = (
    <AddButton accessibilityLabel={translateText('medicines.add')} onPress={openNewMedicine} />
  );

  return (
    <ScreenContainer
      isTab
      isScrollable={isEmpty}
      title={translateText('navigation.medicines')}
      headerAction={!isEmpty && addButton}
    >
      {isEmpty ? (
        <>
          <EmptyState
            icon="medkit-outline"
            title={translateText(archiveLink ? 'medicines.empty.archivedTitle' : 'medicines.empty.title')}
            message={translateText('medicines.empty.message')}
          >
            <Button label={translateText('medicines.add')} onPress={openNewMedicine} />
          </EmptyState>
          {archiveLink}
        </>
      ) : (
        <MedicineList items={items} header={<TimeZoneNote />} footer={archiveLink} />
      )}
    </ScreenContainer>
  );
}
