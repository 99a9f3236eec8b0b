import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { COLOR_SCHEMES } from './colors';
import { ColorsContext } from './useColors';

/** Subscribes to the system's colour scheme once. Otherwise every text would add a listener when it mounts. */
export function ColorsProvider({ children }: { children: ReactNode }): ReactNode {
  const colors = useColorScheme() === 'dark' ? COLOR_SCHEMES.dark : COLOR_SCHEMES.light;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}
