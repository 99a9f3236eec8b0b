import type { WidgetContent } from '@/lib/core/domain/widgets/resolveWidgetContent';

import {
  formatTakenLabel,
  getFontSize,
  getTakeButtonSize,
  HEADER_HEIGHT,
  WIDGET_PADDING,
} from './widgetStyle';

/** An overlay extends this far to each side of its button, which absorbs the rounding to pixels. */
const OVERLAY_MARGIN = 4;

/**
 * The label with which Kotlin covers a pressed Take button until JavaScript has started and redrawn the widget.
 * Lengths are in dp, from the widget's top left corner. TakenOverlay.kt mirrors this type.
 */
export interface TakenOverlay {
  widgetId: number;
  left: number;
  top: number;
  width: number;
  height: number;
  paddingRight: number;
  text: string;
  fontSize: number;
}

/** The key is the `sortIndex` of a row, which has one overlay for each widget that displays it. */
export type TakenOverlaysByRow = Record<number, TakenOverlay[]>;

export interface DoseList {
  widgetId: number;
  width: number;
  rowHeight: number;
  content: WidgetContent | null;
}

export function groupTakenOverlays(doseLists: DoseList[], textScale: number): TakenOverlaysByRow {
  const overlaysByRow: TakenOverlaysByRow = {};
  for (const { widgetId, width, rowHeight, content } of doseLists) {
    content?.page.forEach((row, rowIndex) => {
      const buttonSize = getTakeButtonSize(row.takeLabel, textScale);
      (overlaysByRow[row.sortIndex] ??= []).push({
        widgetId,
        left: width - WIDGET_PADDING - buttonSize.width - OVERLAY_MARGIN,
        top: HEADER_HEIGHT + rowIndex * rowHeight + (rowHeight - buttonSize.height) / 2,
        width: buttonSize.width + 2 * OVERLAY_MARGIN,
        height: buttonSize.height,
        paddingRight: OVERLAY_MARGIN,
        text: formatTakenLabel(content.labels),
        fontSize: getFontSize('label', textScale),
      });
    });
  }
  return overlaysByRow;
}
