import { eq, sql } from 'drizzle-orm';

import type { NamedAsNeededDose } from '@/lib/core/domain/doses/asNeededDose';
import type { Month } from '@/lib/core/domain/time/month';

import type { Database } from './database';
import { asNeededDoses } from './schema/asNeededDoses';
import { doses } from './schema/doses';
import { medicines } from './schema/medicines';

export function selectDoseMonths(database: Database): Month[] {
  return database
    .selectDistinct({ month: sql<Month>`date(${doses.localDate}, 'start of month')` })
    .from(doses)
    .all()
    .map(({ month }) => month);
}

export function selectAllAsNeededDoses(database: Database): NamedAsNeededDose[] {
  return database
    .select({ dose: asNeededDoses, medicineName: medicines.name })
    .from(asNeededDoses)
    .innerJoin(medicines, eq(medicines.id, asNeededDoses.medicineId))
    .all();
}
