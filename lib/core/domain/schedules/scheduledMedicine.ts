import type { Medicine } from '@/lib/core/domain/medicines/medicine';
import type { LocalDate } from '@/lib/core/domain/time/localDate';

import type { Schedule } from './schedule';

export interface GenerationState {
  /** Generation resumes on the day after this date. */
  generatedThroughDate: LocalDate;
  /** The time of the latest edit, status change, time zone switch or removal during a lapse. */
  replannedAt: number;
  /** The schedule applies from this date. It can be after today following a westward time zone switch. */
  effectiveDate: LocalDate;
}

export interface ScheduledMedicine {
  medicine: Medicine;
  schedule: Schedule;
  generation: GenerationState;
}
