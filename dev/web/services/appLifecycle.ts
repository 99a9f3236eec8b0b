import { create } from 'zustand';

import type { AppLifecycle, AppLifecycleState } from '@/lib/core/services/appLifecycle';

export const useLifecycleStore = create<{ state: AppLifecycleState }>(() => ({ state: 'active' }));

document.addEventListener('visibilitychange', () => {
  useLifecycleStore.setState({ state: document.hidden ? 'background' : 'active' });
});

export const browserAppLifecycle: AppLifecycle = {
  getState: () => useLifecycleStore.getState().state,
  subscribe: (onChange) => useLifecycleStore.subscribe(({ state }) => onChange(state)),
};
