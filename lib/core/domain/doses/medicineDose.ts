import type { Medicine } from '@/lib/core/domain/medicines/medicine';

import type { Dose } from './dose';

export interface MedicineDose {
  dose: Dose;
  /** Its strength is the current one; `dose.strength` is the one to display with the dose. */
  medicine: Medicine;
}
