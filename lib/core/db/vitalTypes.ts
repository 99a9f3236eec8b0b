import { eq } from 'drizzle-orm';

import { BUILT_IN_VITAL_KEYS, type VitalType } from '@/lib/core/domain/vitals/vital';

import type { Database } from './database';
import { vitalTypes } from './schema/vitals';

export function insertBuiltInVitalTypes(database: Database): void {
  const rows = BUILT_IN_VITAL_KEYS.map((builtInKey) => ({ id: builtInKey, builtInKey }));
  database.insert(vitalTypes).values(rows).onConflictDoNothing().run();
}

function getSortIndex({ builtInKey }: VitalType): number {
  return builtInKey ? BUILT_IN_VITAL_KEYS.indexOf(builtInKey) : BUILT_IN_VITAL_KEYS.length;
}

/** Returns the built-in types in display order, then the custom types by name. */
export function selectVitalTypes(database: Database): VitalType[] {
  return database
    .select()
    .from(vitalTypes)
    .all()
    .sort(
      (first, second) =>
        getSortIndex(first) - getSortIndex(second) || (first.name ?? '').localeCompare(second.name ?? ''),
    );
}

export function selectVitalType(database: Database, typeId: string): VitalType | undefined {
  return database.select().from(vitalTypes).where(eq(vitalTypes.id, typeId)).get();
}

export function upsertVitalType(database: Database, type: VitalType): void {
  database.insert(vitalTypes).values(type).onConflictDoUpdate({ target: vitalTypes.id, set: type }).run();
}

export function updateVitalType(database: Database, typeId: string, changes: Partial<VitalType>): void {
  database.update(vitalTypes).set(changes).where(eq(vitalTypes.id, typeId)).run();
}

/** Also deletes the type's readings. */
export function deleteVitalType(database: Database, typeId: string): void {
  database.delete(vitalTypes).where(eq(vitalTypes.id, typeId)).run();
}
