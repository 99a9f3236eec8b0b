import type { Dose } from '@/lib/core/domain/doses/dose';

/** A scheduled time that deliberately has no dose. It stops a later edit from generating one. */
export interface DoseExclusion extends Pick<Dose, 'medicineId' | 'localDate' | 'localTime'> {
  /** Null for a permanent exclusion. Otherwise a resume or a clock correction before this instant deletes it. */
  elapsedAt: number | null;
}

export interface DoseChangeSet {
  insertedDoses: Dose[];
  updatedDoses: Dose[];
  deletedDoses: Dose[];
  exclusions: DoseExclusion[];
}

export function createEmptyChangeSet(): DoseChangeSet {
  return { insertedDoses: [], updatedDoses: [], deletedDoses: [], exclusions: [] };
}

export function createExclusion(
  { medicineId, localDate, localTime }: Dose,
  elapsedAt: number | null = null,
): DoseExclusion {
  return { medicineId, localDate, localTime, elapsedAt };
}
