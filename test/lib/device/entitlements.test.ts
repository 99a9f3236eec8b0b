import { formatOfferTerms } from '@/lib/core/domain/subscription/offer';
import { createDeviceEntitlements } from '@/lib/device/entitlements';
import { translateText } from '@/lib/i18n';

const createPhase = (formattedPrice, period, periodCount = 0) => ({
  formattedPrice,
  isFree: formattedPrice === 'Free',
  period,
  periodCount,
});
const createOffer = (productId, pricingPhases, playFields = {}) => ({
  productId,
  name: productId,
  pricingPhases,
  ...playFields,
});
const rejectWithCode = (code) => () => Promise.reject(Object.assign(new Error(code), { code }));

const MONTHLY_PHASE = createPhase('2,99 €', 'P1M');

function createAdapter(overrides = {}) {
  const storeBilling = {
    subscriptionsUrl: 'store://subscriptions',
    getOffers: async () => [createOffer('monthly', [MONTHLY_PHASE])],
    getActiveProductIds: async () => [],
    purchase: jest.fn(async () => undefined),
    syncPurchases: jest.fn(async () => undefined),
    addListener: () => ({ remove() {} }),
    ...overrides,
  };
  const entitlements = createDeviceEntitlements({
    storeBilling,
    linking: { openURL: async () => undefined },
    clock: { getTime: () => 1_000 },
    productIds: ['yearly', 'monthly'],
  });
  return { entitlements, storeBilling };
}

afterEach(() => jest.useRealTimers());

test.each([
  [[createPhase('7,99 €', 'P3M')], '7,99 € every 3 months'],
  [[createPhase('Free', 'P1W', 1), createPhase('$25', 'P1Y')], '1 week free, then $25 a year'],
  [[createPhase('Free', 'P4W2D', 1), MONTHLY_PHASE], '30 days free, then 2,99 € a month'],
  [[createPhase('9 €', 'P6M', 1), MONTHLY_PHASE], '9 € for 6 months, then 2,99 € a month'],
  [
    [createPhase('Free', 'P3D', 1), createPhase('1 €', 'P1M', 3), MONTHLY_PHASE],
    '3 days free, then 1 € a month for 3 months, then 2,99 € a month',
  ],
])('offer %# states every price that the user will pay', async (phases, expectedTerms) => {
  const { entitlements } = createAdapter({ getOffers: async () => [createOffer('monthly', phases)] });
  expect((await entitlements.getOffers()).map((offer) => formatOfferTerms(offer, translateText))).toEqual([
    expectedTerms,
  ]);
});

test('getOffers lists each plan once, in the configured order, and purchase sends the token of its trial', async () => {
  const { entitlements, storeBilling } = createAdapter({
    getActiveProductIds: async () => ['monthly'],
    getOffers: async () => [
      createOffer('monthly', [MONTHLY_PHASE], { basePlanId: 'base', offerToken: 'regular' }),
      createOffer('monthly', [createPhase('Free', 'P1W', 1), MONTHLY_PHASE], {
        basePlanId: 'base',
        offerToken: 'trial',
      }),
      createOffer('yearly', [createPhase('25 €', 'P1Y')], { basePlanId: 'base', offerToken: 'annual' }),
    ],
  });
  expect((await entitlements.getOffers()).map(({ id }) => id)).toEqual(['annual', 'trial']);
  expect(await entitlements.purchase('trial')).toEqual({ active: true, checkedAt: 1_000 });
  expect(storeBilling.purchase).toHaveBeenCalledWith('monthly', 'trial');
});

test.each([
  ['ERR_PURCHASE_PENDING', 'pending'],
  ['ERR_PURCHASE_CANCELLED', 'cancelled'],
  ['ERR_STORE_REFUSED', 'refused'],
  ['ERR_UNEXPECTED', 'unreachable'],
])('purchase reports %s as %s', async (code, failure) => {
  const { entitlements } = createAdapter({ purchase: rejectWithCode(code) });
  await entitlements.getOffers();
  await expect(entitlements.purchase('monthly')).rejects.toMatchObject({ failure });
});

test('an empty purchase list is "inactive" only when a product can be loaded', async () => {
  expect(await createAdapter().entitlements.current()).toMatchObject({ active: false });
  for (const getOffers of [rejectWithCode('ERR_STORE_UNREACHABLE'), async () => []]) {
    await expect(createAdapter({ getOffers }).entitlements.current()).rejects.toMatchObject({
      failure: 'unreachable',
    });
  }
});

test('a plan withdrawn from sale stays active, and only restore asks the user to sign in', async () => {
  const { entitlements, storeBilling } = createAdapter({ getActiveProductIds: async () => ['withdrawn'] });
  expect(await entitlements.current()).toMatchObject({ active: true });
  expect(storeBilling.syncPurchases).not.toHaveBeenCalled();
  await entitlements.restore();
  expect(storeBilling.syncPurchases).toHaveBeenCalledTimes(1);
});

test('a query without a store response times out', async () => {
  jest.useFakeTimers();
  const request = createAdapter({
    getActiveProductIds: () => new Promise(() => undefined),
  }).entitlements.current();
  jest.runAllTimers();
  await expect(request).rejects.toMatchObject({ failure: 'unreachable' });
});
