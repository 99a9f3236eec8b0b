import { selectSettings } from '@/lib/core/db/settings';
import { countReadings } from '@/lib/core/db/vitalReadings';
import {
  deleteVitalType,
  selectVitalType,
  selectVitalTypes,
  updateVitalType,
  upsertVitalType,
} from '@/lib/core/db/vitalTypes';
import { resolveVital, type Vital } from '@/lib/core/domain/vitals/resolveVital';
import { CANONICAL_UNITS } from '@/lib/core/domain/vitals/units';
import { MAX_CUSTOM_VITAL_COUNT, type VitalType } from '@/lib/core/domain/vitals/vital';
import { createBlankVitalType, type VitalTypeFormSource } from '@/lib/core/domain/vitals/vitalTypeForm';
import type { UseCaseContext } from '@/lib/core/usecases/context';

export interface VitalTypeEntry {
  type: VitalType;
  vital: Vital;
}

export interface VitalTypeEditor extends VitalTypeFormSource {
  isNew: boolean;
  readingCount: number;
}

/** Returns every type, enabled or not, in display order and in the user's units. */
export function readVitalTypes({ database, translateText }: UseCaseContext): VitalTypeEntry[] {
  const settings = selectSettings(database);
  return selectVitalTypes(database).map((type) => ({
    type,
    vital: resolveVital(type, settings, translateText),
  }));
}

export function readEnabledVitals(context: UseCaseContext): Vital[] {
  return readVitalTypes(context).flatMap(({ type, vital }) => (type.isEnabled ? vital : []));
}

export function readVital({ database, translateText }: UseCaseContext, typeId: string): Vital | undefined {
  const type = selectVitalType(database, typeId);
  return type && resolveVital(type, selectSettings(database), translateText);
}

export function canAddCustomVital({ database }: UseCaseContext): boolean {
  return selectVitalTypes(database).filter(({ builtInKey }) => !builtInKey).length < MAX_CUSTOM_VITAL_COUNT;
}

function listOtherNames(entries: VitalTypeEntry[], typeId: string): string[] {
  return entries.flatMap(({ vital }) => (vital.id === typeId ? [] : vital.name));
}

export function readVitalTypeEditor(context: UseCaseContext, typeId: string): VitalTypeEditor | null {
  const entries = readVitalTypes(context);
  const entry = entries.find(({ type }) => type.id === typeId);
  if (!entry) return null;
  const readingCount = countReadings(context.database, typeId);
  return { ...entry, otherNames: listOtherNames(entries, typeId), isNew: false, readingCount };
}

export function createVitalTypeEditor(context: UseCaseContext): VitalTypeEditor {
  const type = createBlankVitalType(context.services.crypto.randomUUID());
  const vital = resolveVital(type, CANONICAL_UNITS, context.translateText);
  const otherNames = listOtherNames(readVitalTypes(context), type.id);
  return { type, vital, otherNames, isNew: true, readingCount: 0 };
}

export function saveVitalType(context: UseCaseContext, type: VitalType): void {
  const { database, runTransaction } = context;
  runTransaction(() => {
    const storedType = selectVitalType(database, type.id);
    if (!storedType && !canAddCustomVital(context)) {
      throw new RangeError(`The custom vital count must be at most ${MAX_CUSTOM_VITAL_COUNT}`);
    }
    if (storedType && storedType.unit !== type.unit && countReadings(database, type.id) > 0) {
      throw new Error(`unit of vital type ${type.id} cannot change while it has readings`);
    }
    upsertVitalType(database, type);
  });
}

export function setVitalEnabled(
  { database, runTransaction }: UseCaseContext,
  typeId: string,
  isEnabled: boolean,
): void {
  runTransaction(() => updateVitalType(database, typeId, { isEnabled }));
}

/** Also removes the vital's readings. */
export function removeCustomVital({ database, runTransaction }: UseCaseContext, typeId: string): void {
  runTransaction(() => {
    if (selectVitalType(database, typeId)?.builtInKey) {
      throw new Error(`typeId must identify a custom vital, received ${typeId}`);
    }
    deleteVitalType(database, typeId);
  });
}
