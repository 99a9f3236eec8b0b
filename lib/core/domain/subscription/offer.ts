import type { TranslateText } from '@/lib/core/domain/text/translateText';

export interface BillingPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

/** A free trial or a reduced price that precedes the regular price. */
interface IntroductoryPhase {
  /** Null for a free trial. */
  price: string | null;
  period: BillingPeriod;
  periodCount: number;
}

export interface Offer {
  id: string;
  name: string;
  /** Formatted by the store in the currency of the user's account. */
  price: string;
  period: BillingPeriod;
  /** Only the phases for which this user is eligible, in order. */
  introductoryPhases: IntroductoryPhase[];
}

export function hasFreeTrial({ introductoryPhases }: Offer): boolean {
  return introductoryPhases[0]?.price === null;
}

/** Returns text such as "€2.99 a month" or "€7.99 every 3 months". */
export function formatRecurringPrice(
  price: string,
  { unit, count }: BillingPeriod,
  translateText: TranslateText,
): string {
  return translateText(`subscription.recurringPrice.${unit}`, { price, count });
}

function formatIntroductoryPhase(
  { price, period, periodCount }: IntroductoryPhase,
  translateText: TranslateText,
): string {
  const duration = translateText(`subscription.duration.${period.unit}`, {
    count: period.count * periodCount,
  });
  if (price === null) return translateText('subscription.terms.freePhase', { duration });
  return translateText('subscription.terms.paidPhase', {
    price: periodCount === 1 ? price : formatRecurringPrice(price, period, translateText),
    duration,
  });
}

export function formatIntroductoryTerms(
  { introductoryPhases }: Offer,
  translateText: TranslateText,
): string[] {
  return introductoryPhases.map((phase) => formatIntroductoryPhase(phase, translateText));
}

/** Returns everything that the user will pay, such as "2 weeks free, then €24.99 a year". */
export function formatOfferTerms(offer: Offer, translateText: TranslateText): string {
  return [
    ...formatIntroductoryTerms(offer, translateText),
    formatRecurringPrice(offer.price, offer.period, translateText),
  ].join(translateText('subscription.terms.phaseSeparator'));
}
