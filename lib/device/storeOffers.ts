import { type BillingPeriod, hasFreeTrial, type Offer } from '@/lib/core/domain/subscription/offer';
import type { NativeOffer } from '@/modules/store-billing/types';

const ISO_DURATION_PATTERN = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;

/** Google Play can combine units: a 30-day trial is `P4W2D`. */
function parseBillingPeriod(isoDuration: string): BillingPeriod {
  const [years = 0, months = 0, weeks = 0, days = 0] =
    ISO_DURATION_PATTERN.exec(isoDuration)
      ?.slice(1)
      .map((digits) => Number(digits ?? 0)) ?? [];
  const monthCount = 12 * years + months;
  const dayCount = 7 * weeks + days;
  if (monthCount > 0 === dayCount > 0) {
    throw new RangeError(`isoDuration must be a whole number of months or days, received ${isoDuration}`);
  }
  if (monthCount > 0)
    return months > 0 ? { unit: 'month', count: monthCount } : { unit: 'year', count: years };
  return days > 0 ? { unit: 'day', count: dayCount } : { unit: 'week', count: weeks };
}

export function getOfferId({ productId, offerToken }: NativeOffer): string {
  return offerToken ?? productId;
}

function toOffer(nativeOffer: NativeOffer): Offer {
  const { productId, name, pricingPhases } = nativeOffer;
  const regularPhase = pricingPhases.at(-1);
  if (!regularPhase) throw new RangeError(`pricingPhases of product ${productId} must not be empty`);
  return {
    id: getOfferId(nativeOffer),
    name,
    price: regularPhase.formattedPrice,
    period: parseBillingPeriod(regularPhase.period),
    introductoryPhases: pricingPhases.slice(0, -1).map(({ formattedPrice, isFree, period, periodCount }) => ({
      price: isFree ? null : formattedPrice,
      period: parseBillingPeriod(period),
      periodCount: Math.max(periodCount, 1),
    })),
  };
}

function rankOffer(offer: Offer): number {
  return Number(hasFreeTrial(offer)) + Number(offer.introductoryPhases.length > 0);
}

/** Returns one offer per plan: its free trial, else its introductory price, else its regular price. */
export function selectOffers(nativeOffers: NativeOffer[]): Offer[] {
  const offerByPlan = new Map<string, Offer>();
  for (const nativeOffer of nativeOffers) {
    const planKey = [nativeOffer.productId, nativeOffer.basePlanId].join();
    const offer = toOffer(nativeOffer);
    const selectedOffer = offerByPlan.get(planKey);
    if (!selectedOffer || rankOffer(offer) > rankOffer(selectedOffer)) offerByPlan.set(planKey, offer);
  }
  return [...offerByPlan.values()];
}
