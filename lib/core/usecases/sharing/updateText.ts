import type { UseCaseContext } from '@/lib/core/usecases/context';
import { formatPhoneInstant } from '@/lib/core/usecases/phoneTime';

export function describeLastUpdate(context: UseCaseContext, lastSentAt: number | null): string {
  return lastSentAt === null
    ? context.translateText('sharing.profile.noUpdate')
    : context.translateText('sharing.profile.lastUpdate', {
        time: formatPhoneInstant(context, lastSentAt),
      });
}

export function describePackageDate(context: UseCaseContext, packageCreatedAt: number): string {
  return context.translateText('sharing.person.asOf', {
    time: formatPhoneInstant(context, packageCreatedAt),
  });
}
