import type { LocaleSettings } from '@/lib/core/domain/text/localeSettings';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import { type TimeZone, toLocalDate } from '@/lib/core/domain/time/wallTime';
import type { UseCaseContext } from '@/lib/core/usecases/context';

/** The phone settings on which displayed times depend. Memoized rows render again when one changes. */
export interface DisplayContext {
  timeZone: TimeZone;
  today: LocalDate;
  locale: LocaleSettings;
}

export function readDisplayContext({ services: { clock }, formatter }: UseCaseContext): DisplayContext {
  const timeZone = clock.getTimeZone();
  return { timeZone, today: toLocalDate(clock.getTime(), timeZone), locale: formatter.locale };
}
