import type { LocaleSettings } from '@/lib/core/domain/text/localeSettings';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import type { TimeZone } from '@/lib/core/domain/time/wallTime';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { getPhoneDate } from '@/lib/core/usecases/phoneTime';

/** The phone settings on which displayed times depend. Memoized rows render again when one changes. */
export interface DisplayContext {
  timeZone: TimeZone;
  today: LocalDate;
  locale: LocaleSettings;
}

export function readDisplayContext({ services: { clock }, formatter }: UseCaseContext): DisplayContext {
  return { timeZone: clock.getTimeZone(), today: getPhoneDate(clock), locale: formatter.locale };
}
