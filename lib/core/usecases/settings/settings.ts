import { selectSettings, updateSettings } from '@/lib/core/db/settings';
import type { Settings, UnitSettings } from '@/lib/core/domain/settings';
import type { UseCaseContext } from '@/lib/core/usecases/context';

/** The settings that can change without further checks. The others have their own use cases. */
type Preferences = UnitSettings &
  Pick<Settings, 'defaultSnoozeMinutes' | 'repeatsEnabled' | 'hideMedicineNames'>;

export function readSettings({ database }: UseCaseContext): Settings {
  return selectSettings(database);
}

export function savePreferences(
  { database, runTransaction }: UseCaseContext,
  changes: Partial<Preferences>,
): void {
  runTransaction(() => updateSettings(database, changes));
}
