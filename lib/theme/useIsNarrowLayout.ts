import { PixelRatio, useWindowDimensions } from 'react-native';

/** Below this width, at the default text size, a picture beside a medicine's name makes it break mid-word. */
const MIN_SCALED_WIDTH = 240;

/** Returns whether the window is narrow for the phone's text size. */
export function useIsNarrowLayout(): boolean {
  return useWindowDimensions().width / PixelRatio.getFontScale() < MIN_SCALED_WIDTH;
}
