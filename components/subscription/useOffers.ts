import { useCallback, useEffect, useState } from 'react';

import { checkSubscription } from '@/lib/core/usecases/subscription/checkSubscription';
import { loadOffers, type OffersResult } from '@/lib/core/usecases/subscription/purchaseSubscription';
import { useRuntime } from '@/lib/hooks/useAppContext';

interface OffersQuery {
  /** Null while the offers load. */
  result: OffersResult | null;
  reloadOffers: () => void;
}

/** Each load also checks the subscription, so that "Try again" restores an existing subscriber's access. */
export function useOffers(): OffersQuery {
  const { context } = useRuntime();
  const [result, setResult] = useState<OffersResult | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  const reloadOffers = useCallback(() => {
    setResult(null);
    setAttemptCount((count) => count + 1);
  }, []);

  useEffect(() => {
    let isCurrent = true;
    // It rejects when the response cannot be stored; the next check requests it again.
    checkSubscription(context).catch(() => undefined);
    void loadOffers(context).then((loadedResult) => {
      if (isCurrent) setResult(loadedResult);
    });
    return () => {
      isCurrent = false;
    };
  }, [context, attemptCount]);

  useEffect(() => context.services.networkStatus.subscribe(reloadOffers), [context, reloadOffers]);

  return { result, reloadOffers };
}
