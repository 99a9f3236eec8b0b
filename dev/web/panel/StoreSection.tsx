import type { ReactNode } from 'react';

import { FAKE_PURCHASE_RESULTS, FAKE_STORE_STATUSES } from '@/dev/fakes/entitlements';
import { useBillingStore } from '@/dev/web/services/entitlements';
import { NETWORK_MODES, useNetworkStore } from '@/dev/web/services/networkStatus';

import { PanelCheckbox, PanelSection, PanelSelect } from './controls';

export function StoreSection(): ReactNode {
  const state = useBillingStore();
  return (
    <PanelSection title="Network and store">
      <PanelSelect
        label="Network"
        options={NETWORK_MODES}
        value={useNetworkStore().mode}
        onChange={(mode) => useNetworkStore.setState({ mode })}
      />
      <PanelSelect
        label="Store state"
        options={FAKE_STORE_STATUSES}
        value={state.status}
        onChange={(status) => useBillingStore.setState({ status })}
      />
      <PanelSelect
        label="Sandbox purchase"
        options={FAKE_PURCHASE_RESULTS}
        value={state.purchaseResult}
        onChange={(purchaseResult) => useBillingStore.setState({ purchaseResult })}
      />
      <PanelCheckbox
        label="Store has offers"
        value={state.hasOffers}
        onChange={(hasOffers) => useBillingStore.setState({ hasOffers })}
      />
    </PanelSection>
  );
}
