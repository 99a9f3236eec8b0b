import type { Settings, UnitSettings } from '@/lib/core/domain/settings';
import type { TimeZone } from '@/lib/core/domain/time/wallTime';

import type { Database } from './database';
import { definePreparedQuery } from './preparedQuery';
import { settings } from './schema/settings';

export function insertDefaultSettings(
  database: Database,
  scheduleTimeZone: TimeZone,
  units: UnitSettings,
): void {
  database
    .insert(settings)
    .values({ id: 1, scheduleTimeZone, ...units })
    .onConflictDoNothing()
    .run();
}

const getSettingsQuery = definePreparedQuery((database) => database.select().from(settings));

export function selectSettings(database: Database): Settings {
  const row = getSettingsQuery(database).get();
  if (!row) throw new Error('The settings table has no row');
  const { id, ...storedSettings } = row;
  return storedSettings;
}

export function updateSettings(database: Database, changes: Partial<Settings>): void {
  database.update(settings).set(changes).run();
}
