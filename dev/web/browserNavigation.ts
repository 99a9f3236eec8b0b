import { navigateBack } from '@/lib/hooks/navigateBack';
import { useUnsavedChangesStore } from '@/lib/hooks/useUnsavedChanges';

const hasUnsavedChanges = (): boolean => useUnsavedChangesStore.getState().dirtyFormCount > 0;

/**
 * Makes the browser's Back, Forward and Reload ask about unsaved changes. On `popstate` the router replaces its
 * state without asking any screen, so this must run before the router adds its listener.
 */
export function guardBrowserNavigation(): void {
  addEventListener('beforeunload', (event) => {
    if (hasUnsavedChanges()) event.preventDefault();
  });

  let formEntryKey: string | null = null;
  // Older browsers lack the Navigation API.
  window.navigation?.addEventListener('currententrychange', ({ navigationType, from }) => {
    if (navigationType === 'traverse' && hasUnsavedChanges()) formEntryKey ??= from.key;
  });
  addEventListener('popstate', (event) => {
    if (formEntryKey === null) return;
    event.stopImmediatePropagation();
    if (navigation.currentEntry?.key === formEntryKey) {
      formEntryKey = null;
      navigateBack();
    } else {
      navigation.traverseTo(formEntryKey);
    }
  });
}
