import {
  deleteReading,
  selectLatestReadings,
  selectReading,
  upsertReading,
} from '@/lib/core/db/vitalReadings';
import type { ReadingDraft } from '@/lib/core/domain/vitals/readingForm';
import type { Vital } from '@/lib/core/domain/vitals/resolveVital';
import type { VitalReading } from '@/lib/core/domain/vitals/vital';
import type { UseCaseContext } from '@/lib/core/usecases/context';

import { readEnabledVitals, readVital } from './vitalTypes';

export interface ReadingEditor {
  draft: ReadingDraft;
  vital: Vital;
  /** The vitals to choose from. Empty when the reading's vital is already decided. */
  selectableVitals: Vital[];
}

function findLastLoggedVital({ database }: UseCaseContext, vitals: Vital[]): Vital | undefined {
  const [latestReading] = vitals
    .flatMap(({ id }) => selectLatestReadings(database, id, 1))
    .sort((first, second) => second.takenAt - first.takenAt);
  return vitals.find(({ id }) => id === latestReading?.typeId);
}

/** Without `typeId`, preselects the vital that was logged last. Returns null when there is none to log. */
export function createReadingEditor(context: UseCaseContext, typeId?: string): ReadingEditor | null {
  const { clock, crypto } = context.services;
  const selectableVitals = typeId ? [] : readEnabledVitals(context);
  const vital = typeId
    ? readVital(context, typeId)
    : (findLastLoggedVital(context, selectableVitals) ?? selectableVitals[0]);
  if (!vital) return null;

  const draft = {
    id: crypto.randomUUID(),
    typeId: vital.id,
    value1: null,
    value2: null,
    takenAt: clock.getTime(),
    timeZone: clock.getTimeZone(),
    note: null,
  };
  return { draft, vital, selectableVitals };
}

export function readReadingEditor(context: UseCaseContext, readingId: string): ReadingEditor | null {
  const draft = selectReading(context.database, readingId);
  const vital = draft && readVital(context, draft.typeId);
  return vital ? { draft, vital, selectableVitals: [] } : null;
}

/** Idempotent: the id comes from the draft, so saving a form twice stores one reading. */
export function saveReading({ database, runTransaction }: UseCaseContext, reading: VitalReading): void {
  runTransaction(() => upsertReading(database, reading));
}

export function removeReading({ database, runTransaction }: UseCaseContext, readingId: string): void {
  runTransaction(() => deleteReading(database, readingId));
}
