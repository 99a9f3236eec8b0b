import type { Control } from 'react-hook-form';

import type { MedicineDraft } from '@/lib/core/domain/medicines/medicineDraft';
import type { MedicineFormValues } from '@/lib/core/domain/medicines/medicineForm';

export interface MedicineFieldProps {
  control: Control<MedicineFormValues, unknown, MedicineDraft>;
}
