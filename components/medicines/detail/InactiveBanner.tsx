import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useMedicineChange } from '@/components/medicines/useMedicineChange';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { MedicineDetail } from '@/lib/core/usecases/medicines/readMedicineDetail';
import { translateText } from '@/lib/i18n';

export function InactiveBanner({ detail: { medicine, status } }: { detail: MedicineDetail }): ReactNode {
  const { activateMedicine } = useMedicineChange();
  if (status === 'active') return null;

  const { action, ...text } = translateText(`medicines.detail.${status}`, { returnObjects: true });
  const openEditor = (): void => router.navigate(`/medicine/${medicine.id}/edit`);
  return (
    <Banner variant="info" {...text}>
      <Button label={action} onPress={status === 'ended' ? openEditor : () => activateMedicine(medicine)} />
    </Banner>
  );
}
