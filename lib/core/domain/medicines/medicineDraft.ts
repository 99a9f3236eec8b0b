import type { Schedule } from '@/lib/core/domain/schedules/schedule';

import type { Medicine } from './medicine';

/** The validated content of the medicine form. */
export interface MedicineDraft extends Omit<Medicine, 'id' | 'status' | 'createdAt'> {
  schedule: Schedule;
}
