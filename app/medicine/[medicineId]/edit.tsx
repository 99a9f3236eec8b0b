import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MedicineForm } from '@/components/medicines/form/MedicineForm';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { readMedicineEditor } from '@/lib/core/usecases/medicines/readMedicineEditor';
import { useReadModel } from '@/lib/hooks/useReadModel';

export default function EditMedicineScreen(): ReactNode {
  const { medicineId } = useLocalSearchParams<{ medicineId: string }>();
  const editor = useReadModel(readMedicineEditor, medicineId);
  return editor ? <MedicineForm key={medicineId} editor={editor} /> : <NotFoundScreen />;
}
