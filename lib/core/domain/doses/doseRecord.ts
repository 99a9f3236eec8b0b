import { type Dose, type DoseState, getDoseState, isUpcoming } from './dose';

/** A dose with the values that derive from the current time. */
export interface DoseRecord {
  dose: Dose;
  state: DoseState;
  isUpcoming: boolean;
}

export function createDoseRecord(dose: Dose, now: number): DoseRecord {
  return { dose, state: getDoseState(dose, now), isUpcoming: isUpcoming(dose, now) };
}
