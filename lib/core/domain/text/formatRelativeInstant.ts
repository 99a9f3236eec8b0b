import type { LocalDate } from '@/lib/core/domain/time/localDate';
import { type TimeZone, toWallTime } from '@/lib/core/domain/time/wallTime';

import type { TextContext } from './textContext';

/** Returns text such as "Yesterday, 20:00", or "yesterday at 20:00" for the `inline` position. */
export function formatRelativeInstant(
  instant: number,
  timeZone: TimeZone,
  today: LocalDate,
  { formatter, translateText }: TextContext,
  position: 'standalone' | 'inline' = 'standalone',
): string {
  const { localDate, localTime } = toWallTime(instant, timeZone);
  return translateText(`common.dateAndTime.${position}`, {
    date: formatter.formatRelativeDate(localDate, today, position),
    time: formatter.formatTime(localTime),
  });
}
