import type { TextContext } from '@/lib/core/domain/text/textContext';
import { toLocalDate, toWallTime } from '@/lib/core/domain/time/wallTime';
import type { DisplayContext } from '@/lib/core/usecases/today/displayContext';

/** Returns "20:00" for an instant of today, and text such as "tomorrow 07:00" otherwise. */
export function formatDoseTime(
  instant: number,
  { timeZone, today }: DisplayContext,
  { formatter, translateText }: TextContext,
): string {
  const { localDate, localTime } = toWallTime(instant, timeZone);
  const time = formatter.formatTime(localTime);
  if (localDate === today) return time;
  return translateText('today.dayAndTime', {
    day: formatter.formatRelativeDate(localDate, today, 'inline'),
    time,
  });
}

export function formatLastTaken(takenAt: number, display: DisplayContext, textContext: TextContext): string {
  const isToday = toLocalDate(takenAt, display.timeZone) === display.today;
  const time = formatDoseTime(takenAt, display, textContext);
  return textContext.translateText(isToday ? 'today.lastTakenToday' : 'today.lastTakenEarlier', { time });
}
