import type { ReactNode } from 'react';

import { useMedicineChange } from '@/components/medicines/useMedicineChange';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { Medicine } from '@/lib/core/domain/medicines/medicine';
import { translateText } from '@/lib/i18n';

export function InactiveBanner({ medicine }: { medicine: Medicine }): ReactNode {
  const { activateMedicine } = useMedicineChange();
  if (medicine.status === 'active') return null;

  const { action, ...text } = translateText(`medicines.detail.${medicine.status}`, { returnObjects: true });
  return (
    <Banner variant="info" {...text}>
      <Button label={action} onPress={() => activateMedicine(medicine)} />
    </Banner>
  );
}
