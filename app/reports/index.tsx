import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { useReportStore } from '@/components/reports/useReportStore';
import { Button } from '@/components/ui/Button';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/FieldContainer';
import { PeriodSelector } from '@/components/ui/PeriodSelector';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { createSection, SectionedList } from '@/components/ui/SectionedList';
import { TextInputField } from '@/components/ui/TextInputField';
import { formatMedicineLabel } from '@/lib/core/domain/medicines/medicine';
import type { PeriodDays } from '@/lib/core/domain/time/period';
import { MAX_REPORT_NAME_LENGTH } from '@/lib/core/usecases/reports/buildReport';
import { readReportScope } from '@/lib/core/usecases/reports/readReportScope';
import { useFormExit } from '@/lib/hooks/useFormExit';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';

export default function ReportsScreen(): ReactNode {
  const [periodDays, setPeriodDays] = useState<PeriodDays>(30);
  const [name, setName] = useState('');
  // Exclusions are stored, so that an item that appears with a longer period starts selected.
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const { medicines, vitals } = useReadModel(readReportScope, periodDays);
  const previewedName = useReportStore(({ options }) => options?.name);
  useFormExit(name !== '' && name !== previewedName);
  // The name must not outlive this screen, or a link to the preview would show it after Delete all data.
  useEffect(() => () => useReportStore.setState({ options: null }), []);

  const medicineItems = medicines.map(({ medicine }) => ({
    id: medicine.id,
    title: formatMedicineLabel(medicine),
    subtitle:
      medicine.status === 'active' ? null : translateText(`report.medicines.status.${medicine.status}`),
  }));
  const vitalItems = vitals.map(({ vital, readingCount }) => ({
    id: vital.id,
    title: vital.name,
    subtitle: translateText('report.readingCount', { count: readingCount }),
  }));
  const itemIds = [...medicineItems, ...vitalItems].map(({ id }) => id);
  const includedIds = itemIds.filter((id) => !excludedIds.includes(id));

  function toggleItem(id: string): void {
    setExcludedIds((ids) => (ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id]));
  }

  function openPreview(): void {
    useReportStore.setState({ options: { periodDays, includedIds, name } });
    router.navigate('/reports/preview');
  }

  const footer = (
    <>
      {includedIds.length === 0 && <FieldError message={translateText('report.nothingSelected')} />}
      <Button
        label={translateText('report.create')}
        isDisabled={includedIds.length === 0}
        onPress={openPreview}
      />
    </>
  );

  const header = (
    <>
      <PeriodSelector value={periodDays} onChange={setPeriodDays} />
      {itemIds.length > 0 ? (
        <TextInputField
          label={translateText('report.name')}
          hint={translateText('report.privacy')}
          value={name}
          onChangeText={setName}
          maxLength={MAX_REPORT_NAME_LENGTH}
          autoCapitalize="words"
        />
      ) : (
        <EmptyState
          icon="document-text-outline"
          title={translateText('report.empty.title')}
          message={translateText('report.empty.message')}
        />
      )}
    </>
  );

  return (
    <ScreenContainer
      title={translateText('report.title')}
      isScrollable={false}
      footer={itemIds.length > 0 && footer}
    >
      <SectionedList
        items={[
          ...createSection(translateText('navigation.medicines'), medicineItems),
          ...createSection(translateText('navigation.vitals'), vitalItems),
        ]}
        getRowKey={({ id }) => id}
        renderRow={({ id, ...text }) => (
          <CheckboxRow {...text} isChecked={includedIds.includes(id)} onPress={() => toggleItem(id)} />
        )}
        header={header}
      />
    </ScreenContainer>
  );
}
