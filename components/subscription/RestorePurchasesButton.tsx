import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { restorePurchases } from '@/lib/core/usecases/subscription/purchaseSubscription';
import { useCommand } from '@/lib/hooks/useCommand';
import { translateText } from '@/lib/i18n';

import { showPurchaseOutcome } from './showPurchaseOutcome';

export function RestorePurchasesButton(): ReactNode {
  const runRestorePurchases = useCommand(restorePurchases);
  return (
    <Button
      variant="text"
      showsProgress
      label={translateText('subscription.restore')}
      onPress={() => runRestorePurchases().then(showPurchaseOutcome)}
    />
  );
}
