import { type ReactNode, useState } from 'react';

import { describeLimit } from '@/components/medicines/describeLimit';
import { MedicineForm } from '@/components/medicines/form/MedicineForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { readNewMedicineEditor } from '@/lib/core/usecases/medicines/readMedicineEditor';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';

export default function NewMedicineScreen(): ReactNode {
  const { context } = useRuntime();
  // Read once: saving the last medicine that fits must not replace the form with the limit message.
  const [editor] = useState(() => readNewMedicineEditor(context));
  if (editor) return <MedicineForm editor={editor} />;
  return (
    <ScreenContainer title={translateText('medicines.add')}>
      <EmptyState icon="medkit-outline" {...describeLimit('medicineCount')} />
    </ScreenContainer>
  );
}
