import type { Dose } from '@/lib/core/domain/doses/dose';
import { groupBy } from '@/lib/core/domain/groupBy';
import { formatMedicineLabel } from '@/lib/core/domain/medicines/medicine';
import { MINUTE_MS } from '@/lib/core/domain/time/durations';
import { toInstant } from '@/lib/core/domain/time/wallTime';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import {
  type MedicineSwitchPreview,
  previewTimeZoneSwitch,
} from '@/lib/core/usecases/travel/previewTimeZoneSwitch';

import { type DisplayContext, readDisplayContext } from './displayContext';

export type TravelChoice = 'switch' | 'keep';

export interface NextDose {
  scheduledAt: number;
  /** The time since the medicine's preceding dose, or null when it has none. */
  intervalMinutes: number | null;
}

/** The medicines whose next doses are the same under both choices. */
interface TravelGroup {
  medicineLabels: string[];
  nextDoses: Record<TravelChoice, NextDose[]>;
}

interface AffectedDoses {
  scheduledAt: number;
  medicineLabels: string[];
}

export interface TravelChoices {
  display: DisplayContext;
  /** Ordered by the shortest interval after a switch. */
  groups: TravelGroup[];
  /** In a switch, these keep their instant. */
  keptDoses: AffectedDoses[];
  /** A switch leaves these out. `scheduledAt` is the local time that they would have had. */
  excludedDoses: AffectedDoses[];
}

function listNextDoses(instants: number[], previousDoseAt: number | null): NextDose[] {
  return instants.map((scheduledAt, index) => {
    const precedingInstant = instants[index - 1] ?? previousDoseAt;
    return {
      scheduledAt,
      intervalMinutes:
        precedingInstant === null ? null : Math.ceil((scheduledAt - precedingInstant) / MINUTE_MS),
    };
  });
}

function findShortestSwitchedInterval({ nextDoses }: TravelGroup): number {
  return Math.min(
    ...nextDoses.switch.map(({ intervalMinutes }) => intervalMinutes ?? Number.MAX_SAFE_INTEGER),
  );
}

function groupMedicines(previews: MedicineSwitchPreview[]): TravelGroup[] {
  const groupByOutcome = new Map<string, TravelGroup>();
  for (const { medicine, previousDoseAt, nextInstantsIfSwitched, nextInstantsIfKept } of previews) {
    const nextDoses = {
      switch: listNextDoses(nextInstantsIfSwitched, previousDoseAt),
      keep: listNextDoses(nextInstantsIfKept, previousDoseAt),
    };
    const outcomeKey = JSON.stringify(nextDoses);
    const group = groupByOutcome.get(outcomeKey) ?? { medicineLabels: [], nextDoses };
    group.medicineLabels.push(formatMedicineLabel(medicine));
    groupByOutcome.set(outcomeKey, group);
  }
  return [...groupByOutcome.values()].sort(
    (first, second) => findShortestSwitchedInterval(first) - findShortestSwitchedInterval(second),
  );
}

function groupAffectedDoses(
  previews: MedicineSwitchPreview[],
  listInstants: (preview: MedicineSwitchPreview) => number[],
): AffectedDoses[] {
  const doses = previews
    .flatMap((preview) =>
      listInstants(preview).map((scheduledAt) => ({ scheduledAt, medicine: preview.medicine })),
    )
    .sort((first, second) => first.scheduledAt - second.scheduledAt);
  return [...groupBy(doses, ({ scheduledAt }) => scheduledAt)].map(([scheduledAt, members]) => ({
    scheduledAt,
    medicineLabels: members.map(({ medicine }) => formatMedicineLabel(medicine)),
  }));
}

export function readTravelChoices(context: UseCaseContext): TravelChoices {
  const display = readDisplayContext(context);
  const previews = previewTimeZoneSwitch(context);
  const toLocalInstant = (dose: Dose): number => toInstant(dose, display.timeZone);
  return {
    display,
    groups: groupMedicines(previews),
    keptDoses: groupAffectedDoses(previews, ({ keptDose }) => (keptDose ? [keptDose.scheduledAt] : [])),
    excludedDoses: groupAffectedDoses(previews, ({ excludedDoses }) => excludedDoses.map(toLocalInstant)),
  };
}
