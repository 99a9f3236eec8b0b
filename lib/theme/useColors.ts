import { useColorScheme } from 'react-native';

import { COLOR_SCHEMES, type Colors } from './colors';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? COLOR_SCHEMES.dark : COLOR_SCHEMES.light;
}
