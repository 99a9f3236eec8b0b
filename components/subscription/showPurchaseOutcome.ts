import type { PurchaseOutcome } from '@/lib/core/usecases/subscription/purchaseSubscription';
import { showMessage } from '@/lib/hooks/prompts';
import type { CommandResult } from '@/lib/hooks/useCommand';
import { translateText } from '@/lib/i18n';

/** An active subscription needs no message, because the route guard replaces the Paywall with Today. */
export function showPurchaseOutcome(result: CommandResult<PurchaseOutcome>): void {
  if (result.isSuccess && result.value !== 'active') {
    const text = translateText(`subscription.outcome.${result.value}`, { returnObjects: true });
    void showMessage({ ...text, isScreenScoped: true });
  }
}
