import { formatRelativeInstant } from '@/lib/core/domain/text/formatRelativeInstant';
import { toLocalDate } from '@/lib/core/domain/time/wallTime';
import type { UseCaseContext } from '@/lib/core/usecases/context';

function formatInPhoneTimeZone(context: UseCaseContext, instant: number): string {
  const { clock } = context.services;
  const timeZone = clock.getTimeZone();
  return formatRelativeInstant(instant, timeZone, toLocalDate(clock.getTime(), timeZone), context, 'inline');
}

export function describeLastUpdate(context: UseCaseContext, lastSentAt: number | null): string {
  return lastSentAt === null
    ? context.translateText('sharing.profile.noUpdate')
    : context.translateText('sharing.profile.lastUpdate', {
        time: formatInPhoneTimeZone(context, lastSentAt),
      });
}

export function describePackageDate(context: UseCaseContext, packageCreatedAt: number): string {
  return context.translateText('sharing.person.asOf', {
    time: formatInPhoneTimeZone(context, packageCreatedAt),
  });
}
