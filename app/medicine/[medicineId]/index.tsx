import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { DoseHistory } from '@/components/medicines/detail/DoseHistory';
import { MedicineOverview } from '@/components/medicines/detail/MedicineOverview';
import { Button } from '@/components/ui/Button';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { readMedicineDetail } from '@/lib/core/usecases/medicines/readMedicineDetail';
import { navigateBack } from '@/lib/hooks/navigateBack';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';

export default function MedicineDetailScreen(): ReactNode {
  const { medicineId } = useLocalSearchParams<{ medicineId: string }>();
  const detail = useReadModel(readMedicineDetail, medicineId);
  const [isClosing, setIsClosing] = useState(false);
  if (!detail) return isClosing ? null : <NotFoundScreen />;

  function closeScreen(): void {
    setIsClosing(true);
    navigateBack();
  }

  return (
    <ScreenContainer
      isScrollable={false}
      headerAction={
        <Button
          variant="text"
          label={translateText('common.edit')}
          onPress={() => router.navigate(`/medicine/${medicineId}/edit`)}
        />
      }
    >
      <DoseHistory
        key={medicineId}
        medicine={detail.medicine}
        header={<MedicineOverview detail={detail} onRemoved={closeScreen} />}
      />
    </ScreenContainer>
  );
}
