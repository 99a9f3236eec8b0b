import type { TextContext } from '@/lib/core/domain/text/textContext';
import { listWeekdays, type LocalDate, WEEKDAYS } from '@/lib/core/domain/time/localDate';

import type { Schedule } from './schedule';

/** Returns text such as "Every day", "Every Mon, Wed, Fri", "Every 3 days" or "As needed". */
export function describeFrequency(
  { kind, weekdays, intervalDays }: Schedule,
  { formatter, translateText }: TextContext,
): string {
  if (kind === 'asNeeded') return translateText('medicines.schedule.asNeeded');
  if (weekdays === null || weekdays.length === WEEKDAYS.length)
    return translateText('medicines.schedule.interval', { count: intervalDays ?? 1 });

  const weekdayNames = listWeekdays(formatter.locale.firstWeekday)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatter.formatWeekday(weekday, weekdays.length === 1 ? 'long' : 'short'));
  return translateText('medicines.schedule.weekdays', { weekdays: weekdayNames.join(', ') });
}

/**
 * Returns one text per time, such as "08:00, 2 tablets, with breakfast". An as-needed schedule has only its
 * amount, if any.
 */
export function describeTimes({ times, asNeededAmount }: Schedule, { formatter }: TextContext): string[] {
  if (asNeededAmount !== null) return [asNeededAmount];
  return times.map(({ time, amount, instruction }) =>
    [formatter.formatTime(time), amount, instruction].filter(Boolean).join(', '),
  );
}

/** Returns text such as "Starts today". */
export function describeStart(
  { startDate }: Pick<Schedule, 'startDate'>,
  today: LocalDate,
  { formatter, translateText }: TextContext,
): string {
  const date = formatter.formatRelativeDate(startDate, today, 'inline');
  return translateText(startDate < today ? 'medicines.schedule.started' : 'medicines.schedule.starts', {
    date,
  });
}

/** Returns text such as "Last day tomorrow" or "No end date". */
export function describeEnd(
  { endDate }: Pick<Schedule, 'endDate'>,
  today: LocalDate,
  { formatter, translateText }: TextContext,
): string {
  if (endDate === null) return translateText('medicines.schedule.noEnd');
  const date = formatter.formatRelativeDate(endDate, today, 'inline');
  return translateText(endDate < today ? 'medicines.schedule.ended' : 'medicines.schedule.ends', { date });
}
