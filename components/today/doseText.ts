import type { TextContext } from '@/lib/core/domain/text/textContext';
import { countDaysBetween } from '@/lib/core/domain/time/localDate';
import { toLocalDate, toWallTime } from '@/lib/core/domain/time/wallTime';
import type { DisplayContext } from '@/lib/core/usecases/today/displayContext';

/** Returns text such as "20:00", "tomorrow 07:00" or "Thu, June 11 at 8:00 AM". */
export function formatDoseTime(
  instant: number,
  { timeZone, today }: DisplayContext,
  { formatter, translateText }: TextContext,
): string {
  const { localDate, localTime } = toWallTime(instant, timeZone);
  const time = formatter.formatTime(localTime);
  if (localDate === today) return time;
  const date = formatter.formatRelativeDate(localDate, today, 'inline');
  return Math.abs(countDaysBetween(today, localDate)) === 1
    ? translateText('today.dayAndTime', { day: date, time })
    : translateText('common.dateAndTime.inline', { date, time });
}

export function formatLastTaken(takenAt: number, display: DisplayContext, textContext: TextContext): string {
  const isToday = toLocalDate(takenAt, display.timeZone) === display.today;
  const time = formatDoseTime(takenAt, display, textContext);
  return textContext.translateText(isToday ? 'today.lastTakenToday' : 'today.lastTakenEarlier', { time });
}
