import { insertDefaultSettings } from '@/lib/core/db/settings';
import { insertBuiltInVitalTypes } from '@/lib/core/db/vitalTypes';
import { getRegionalUnits } from '@/lib/core/domain/vitals/units';
import type { UseCaseContext } from '@/lib/core/usecases/context';

/** Inserts the settings row and the built-in vital types. Existing rows are unchanged. */
export function insertDefaultRecords({
  database,
  runTransaction,
  services,
  formatter,
}: UseCaseContext): void {
  runTransaction(() => {
    const units = getRegionalUnits(formatter.locale.regionCode);
    insertDefaultSettings(database, services.clock.getTimeZone(), units);
    insertBuiltInVitalTypes(database);
  });
}
