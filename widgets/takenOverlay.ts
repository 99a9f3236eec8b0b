import type { WidgetLabels, WidgetRow } from '@/lib/core/domain/widgets/widgetSnapshot';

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
  left: number;
  top: number;
  width: number;
  height: number;
  paddingRight: number;
  text: string;
  fontSize: number;
}

export interface RowSize {
  rowWidth: number;
  rowHeight: number;
}

interface OverlayOptions extends RowSize {
  labels: WidgetLabels;
  textScale: number;
}

export function createTakenOverlay(
  row: WidgetRow,
  rowIndex: number,
  { rowWidth, rowHeight, labels, textScale }: OverlayOptions,
): TakenOverlay {
  const buttonSize = getTakeButtonSize(row.takeLabel, textScale);
  return {
    left: rowWidth - WIDGET_PADDING - buttonSize.width - OVERLAY_MARGIN,
    top: HEADER_HEIGHT + rowIndex * rowHeight + (rowHeight - buttonSize.height) / 2,
    width: buttonSize.width + 2 * OVERLAY_MARGIN,
    height: buttonSize.height,
    paddingRight: OVERLAY_MARGIN,
    text: formatTakenLabel(labels),
    fontSize: getFontSize('label', textScale),
  };
}
