import { createContext } from 'react';
import type { View } from 'react-native';

export const DOUBLE_TAP_WINDOW_MS = 500;

export interface TapGuard {
  /** Blocks touches on the area that `control` occupies now, for the double-tap window. */
  blockControlArea: (control: View) => void;
  /** Blocks the area of the last pressed control again, for a result that appears there after a delay. */
  blockLastArea: () => void;
}

/** The default serves the error screen, which is rendered outside `TapGuardProvider`. */
export const TapGuardContext = createContext<TapGuard>({
  blockControlArea: () => undefined,
  blockLastArea: () => undefined,
});
