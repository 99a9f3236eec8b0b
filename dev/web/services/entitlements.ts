import { createFakeEntitlements, UNSUBSCRIBED_STORE_STATE } from '@/dev/fakes/entitlements';
import { createProfileStore } from '@/dev/web/profile';

import { browserClock } from './clock';

export const useBillingStore = createProfileStore('billing', UNSUBSCRIBED_STORE_STATE);

export const browserEntitlements = createFakeEntitlements(browserClock, useBillingStore);
