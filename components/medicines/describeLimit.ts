import { MAX_MEDICINE_COUNT } from '@/lib/core/domain/medicines/medicine';
import type { MedicineLimit } from '@/lib/core/domain/medicines/medicineLimits';
import { MAX_TIMES_PER_DAY } from '@/lib/core/domain/schedules/schedule';
import { translateText } from '@/lib/i18n';

const MAX_COUNTS = { medicineCount: MAX_MEDICINE_COUNT, timeCount: MAX_TIMES_PER_DAY };

export function describeLimit(limit: MedicineLimit): { title: string; message: string } {
  return {
    title: translateText(`medicines.limits.${limit}.title`),
    message: translateText(`medicines.limits.${limit}.message`, { maxCount: MAX_COUNTS[limit] }),
  };
}
