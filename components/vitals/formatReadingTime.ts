import type { DisplayFormatter } from '@/lib/core/domain/text/displayFormatter';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import { toWallTime } from '@/lib/core/domain/time/wallTime';
import type { VitalReading } from '@/lib/core/domain/vitals/vital';
import { translateText } from '@/lib/i18n';

/** Returns text such as "Today, 07:40". */
export function formatReadingTime(
  { takenAt, timeZone }: Pick<VitalReading, 'takenAt' | 'timeZone'>,
  today: LocalDate,
  formatter: DisplayFormatter,
): string {
  const { localDate, localTime } = toWallTime(takenAt, timeZone);
  return translateText('vitals.dateAndTime', {
    date: formatter.formatRelativeDate(localDate, today),
    time: formatter.formatTime(localTime),
  });
}
