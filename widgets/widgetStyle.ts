import type { ClickActionProps, FlexWidgetStyle, HexColor } from 'react-native-android-widget';

import type { ColorName } from '@/lib/theme/colors';

export const WIDGET_PADDING = 14;
export const HEADER_HEIGHT = 44;
export const MIN_ROW_HEIGHT = 52;

export const OPEN_TODAY_ACTION: ClickActionProps = {
  clickAction: 'OPEN_URI',
  clickActionData: { uri: 'dosewren:///' },
};

/** Passed as a prop, because the library calls widget components as plain functions, without hooks. */
export interface WidgetTheme {
  colors: Record<ColorName, HexColor>;
  textScale: number;
}

export function getRootStyle({ colors }: WidgetTheme): FlexWidgetStyle {
  return {
    width: 'match_parent',
    height: 'match_parent',
    borderRadius: 22,
    backgroundColor: colors.background,
  };
}
