import type { AppState, AppStateStatus } from 'react-native';

import type { AppLifecycle, AppLifecycleState } from '@/lib/core/services/appLifecycle';

function toLifecycleState(status: AppStateStatus): AppLifecycleState {
  return status === 'active' || status === 'inactive' ? status : 'background';
}

export function createDeviceAppLifecycle(appState: typeof AppState): AppLifecycle {
  return {
    getState: () => toLifecycleState(appState.currentState),
    subscribe(onChange) {
      const subscription = appState.addEventListener('change', (status) =>
        onChange(toLifecycleState(status)),
      );
      return () => subscription.remove();
    },
  };
}
