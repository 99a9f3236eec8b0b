import type { Dose } from '@/lib/core/domain/doses/dose';

import { createExclusion, type DoseChangeSet } from './doseChangeSet';

export interface NeighborDose {
  /** `takenAt` of a taken dose, `scheduledAt` of an open one. */
  instant: number;
  isTaken: boolean;
}

/** A new dose that is within the minimum interval of a taken or open one. */
export interface IntervalConflict {
  newDose: Dose;
  neighbor: NeighborDose;
}

export type ConflictResolution = 'keepDose' | 'excludeDose';

export function findIntervalConflicts(
  newDoses: Dose[],
  neighbors: NeighborDose[],
  minimumInterval: number,
): IntervalConflict[] {
  return newDoses.flatMap((newDose) => {
    const neighbor = neighbors.find(
      ({ instant }) => Math.abs(newDose.scheduledAt - instant) < minimumInterval,
    );
    return neighbor ? [{ newDose, neighbor }] : [];
  });
}

export function excludeConflictingDoses(
  changeSet: DoseChangeSet,
  conflicts: IntervalConflict[],
): DoseChangeSet {
  const excludedDoses = conflicts.map(({ newDose }) => newDose);
  return {
    ...changeSet,
    insertedDoses: changeSet.insertedDoses.filter((dose) => !excludedDoses.includes(dose)),
    exclusions: [...changeSet.exclusions, ...excludedDoses.map((dose) => createExclusion(dose))],
  };
}
