import type { Dose } from './dose';

/** A dose taken outside any schedule. It counts toward neither adherence nor streaks. */
export interface AsNeededDose extends Pick<Dose, 'id' | 'medicineId' | 'timeZone' | 'strength' | 'amount'> {
  takenAt: number;
}

export interface NamedAsNeededDose {
  dose: AsNeededDose;
  medicineName: string;
}
