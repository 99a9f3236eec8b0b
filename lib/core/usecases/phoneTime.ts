import { formatRelativeInstant } from '@/lib/core/domain/text/formatRelativeInstant';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import { toLocalDate } from '@/lib/core/domain/time/wallTime';
import type { Clock } from '@/lib/core/services/clock';

import type { UseCaseContext } from './context';

/** During travel it can differ from `ScheduleTime.today`. */
export function getPhoneDate(clock: Clock): LocalDate {
  return toLocalDate(clock.getTime(), clock.getTimeZone());
}

/** Returns text such as "yesterday at 20:00", in the phone's time zone. */
export function formatPhoneInstant(context: UseCaseContext, instant: number): string {
  const { clock } = context.services;
  return formatRelativeInstant(instant, clock.getTimeZone(), getPhoneDate(clock), context, 'inline');
}
