import { showMessage } from '@/lib/hooks/prompts';
import { useServices } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';

/** Returns a function that opens the store's page for changing a plan or its payment method. */
export function useOpenStoreSettings(): () => Promise<void> {
  const { entitlements } = useServices();
  return () =>
    entitlements
      .openSettings()
      .catch(() => showMessage(translateText('settings.subscription.openFailed', { returnObjects: true })));
}
