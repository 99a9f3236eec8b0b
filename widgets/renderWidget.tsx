import type { ReactElement } from 'react';
import type { WidgetInfo } from 'react-native-android-widget';

import type { TimeZone } from '@/lib/core/domain/time/wallTime';
import { resolveWidgetContent, type WidgetSource } from '@/lib/core/domain/widgets/resolveWidgetContent';
import { COLOR_SCHEMES, type Colors } from '@/lib/theme/colors';

import { DoseListPanel } from './DoseListPanel';
import { SummaryPanel } from './SummaryPanel';
import { HEADER_HEIGHT, MIN_ROW_HEIGHT, type WidgetTheme } from './widgetStyle';

/** The names of the provider classes in DoseWidgetProvider.kt. */
export const WIDGET_NAMES = { small: 'NextDoseWidget', medium: 'TodayWidget' };

/** Also absorbs the rounding to pixels, which could make the list scrollable. */
const LIST_BOTTOM_MARGIN = 4;

interface RenderOptions {
  source: WidgetSource | null;
  now: number;
  timeZone: TimeZone;
  textScale: number;
}

export function renderWidget(
  { widgetName, width, height }: Pick<WidgetInfo, 'widgetName' | 'width' | 'height'>,
  { source, now, timeZone, textScale }: RenderOptions,
): Record<'light' | 'dark', ReactElement> {
  const listHeight = Math.max(MIN_ROW_HEIGHT, height - HEADER_HEIGHT - LIST_BOTTOM_MARGIN);
  const rowCapacity = Math.floor(listHeight / MIN_ROW_HEIGHT);
  const rowHeight = Math.floor(listHeight / rowCapacity);
  const content = source && resolveWidgetContent(source, rowCapacity, now, timeZone);

  function renderColorScheme(colors: Colors): ReactElement {
    const theme = { colors: colors as WidgetTheme['colors'], textScale };
    return widgetName === WIDGET_NAMES.small ? (
      <SummaryPanel content={content} theme={theme} />
    ) : (
      <DoseListPanel content={content} theme={theme} rowWidth={width} rowHeight={rowHeight} />
    );
  }

  return { light: renderColorScheme(COLOR_SCHEMES.light), dark: renderColorScheme(COLOR_SCHEMES.dark) };
}
