import { selectSettings } from '@/lib/core/db/settings';
import { toLocalDate } from '@/lib/core/domain/time/wallTime';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { getPhoneDate } from '@/lib/core/usecases/phoneTime';

export function describeLastBackup({
  database,
  formatter,
  services: { clock },
  translateText,
}: UseCaseContext): string {
  const { lastBackupAt } = selectSettings(database);
  if (lastBackupAt === null) return translateText('backup.overview.never');
  const today = getPhoneDate(clock);
  const date = formatter.formatRelativeDate(toLocalDate(lastBackupAt, clock.getTimeZone()), today, 'inline');
  return translateText('backup.overview.lastBackup', { date });
}
