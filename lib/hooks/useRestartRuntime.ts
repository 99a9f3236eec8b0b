import { createContext } from 'react';

import { useRequiredContext } from './useAppContext';

/** Unmounts the screens, runs `changeStorage` with the database closed, then starts the app again either way. */
export type RestartRuntime = (changeStorage?: () => Promise<void>) => Promise<void>;

export const RestartRuntimeContext = createContext<RestartRuntime | null>(null);

export function useRestartRuntime(): RestartRuntime {
  return useRequiredContext(RestartRuntimeContext, 'RestartRuntimeContext');
}
