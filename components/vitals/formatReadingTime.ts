import type { DisplayFormatter } from '@/lib/core/domain/text/displayFormatter';
import { formatRelativeInstant } from '@/lib/core/domain/text/formatRelativeInstant';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import type { VitalReading } from '@/lib/core/domain/vitals/vital';
import { translateText } from '@/lib/i18n';

/** Returns text such as "Today, 07:40". */
export function formatReadingTime(
  { takenAt, timeZone }: Pick<VitalReading, 'takenAt' | 'timeZone'>,
  today: LocalDate,
  formatter: DisplayFormatter,
): string {
  return formatRelativeInstant(takenAt, timeZone, today, { formatter, translateText });
}
