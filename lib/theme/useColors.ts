import { createContext, use } from 'react';

import { COLOR_SCHEMES, type Colors } from './colors';

export const ColorsContext = createContext<Colors>(COLOR_SCHEMES.light);

export function useColors(): Colors {
  return use(ColorsContext);
}
