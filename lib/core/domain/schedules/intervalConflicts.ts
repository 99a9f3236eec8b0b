import type { Dose } from '@/lib/core/domain/doses/dose';

import { createExclusion, type DoseChangeSet } from './doseChangeSet';

interface NeighborDose {
  /** `takenAt` of a taken dose, `scheduledAt` of an open one. */
  instant: number;
  isTaken: boolean;
}

/** A new dose that the user must keep or exclude. */
export interface IntervalConflict {
  newDose: Dose;
  /** The taken or open dose within the minimum interval of `newDose`. Null for a midnight dose that has none. */
  neighbor: NeighborDose | null;
}

export type ConflictResolution = 'keepDose' | 'excludeDose';

export function findIntervalConflicts(
  newDoses: Dose[],
  midnightDoses: Dose[],
  neighbors: NeighborDose[],
  minimumInterval: number,
): IntervalConflict[] {
  return [...midnightDoses, ...newDoses].flatMap((newDose) => {
    const neighbor = neighbors.find(
      ({ instant }) => Math.abs(newDose.scheduledAt - instant) < minimumInterval,
    );
    return neighbor || midnightDoses.includes(newDose) ? [{ newDose, neighbor: neighbor ?? null }] : [];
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
