import type { ReactElement } from 'react';
import type { WidgetInfo } from 'react-native-android-widget';

import type { TimeZone } from '@/lib/core/domain/time/wallTime';
import { resolveWidgetContent, type WidgetSource } from '@/lib/core/domain/widgets/resolveWidgetContent';
import { COLOR_SCHEMES, type Colors } from '@/lib/theme/colors';

import { DoseListPanel } from './DoseListPanel';
import { SummaryPanel } from './SummaryPanel';
import { type DoseList, groupTakenOverlays } from './takenOverlays';
import { HEADER_HEIGHT, MIN_ROW_HEIGHT, type WidgetTheme } from './widgetStyle';

/** The names of the provider classes in DoseWidgetProvider.kt. */
export const WIDGET_NAMES = { small: 'NextDoseWidget', medium: 'TodayWidget' };

/** Also absorbs the rounding to pixels, which could make the list scrollable. */
const LIST_BOTTOM_MARGIN = 4;

type PlacedWidget = Omit<WidgetInfo, 'screenInfo'>;

interface RenderOptions {
  /** Every widget on the home screen, because Take on one of them changes its row in all. */
  placedWidgets: PlacedWidget[];
  source: WidgetSource | null;
  now: number;
  timeZone: TimeZone;
  textScale: number;
}

function resolveDoseList(
  { widgetId, width, height }: PlacedWidget,
  { source, now, timeZone }: RenderOptions,
): DoseList {
  const listHeight = Math.max(MIN_ROW_HEIGHT, height - HEADER_HEIGHT - LIST_BOTTOM_MARGIN);
  const rowCapacity = Math.floor(listHeight / MIN_ROW_HEIGHT);
  const content = source && resolveWidgetContent(source, rowCapacity, now, timeZone);
  return { widgetId, width, rowHeight: Math.floor(listHeight / rowCapacity), content };
}

export function renderWidget(
  widget: PlacedWidget,
  options: RenderOptions,
): Record<'light' | 'dark', ReactElement> {
  const { placedWidgets, textScale } = options;
  const { content, rowHeight } = resolveDoseList(widget, options);
  const doseLists = placedWidgets
    .filter(({ widgetName }) => widgetName === WIDGET_NAMES.medium)
    .map((placedWidget) => resolveDoseList(placedWidget, options));
  const takenOverlaysByRow = groupTakenOverlays(doseLists, textScale);

  function renderColorScheme(colors: Colors): ReactElement {
    const theme = { colors: colors as WidgetTheme['colors'], textScale };
    return widget.widgetName === WIDGET_NAMES.small ? (
      <SummaryPanel content={content} theme={theme} />
    ) : (
      <DoseListPanel
        content={content}
        theme={theme}
        rowHeight={rowHeight}
        takenOverlaysByRow={takenOverlaysByRow}
      />
    );
  }

  return { light: renderColorScheme(COLOR_SCHEMES.light), dark: renderColorScheme(COLOR_SCHEMES.dark) };
}
