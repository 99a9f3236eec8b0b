import type { ReactElement } from 'react';
import { FlexWidget, ListWidget } from 'react-native-android-widget';

import { DoseRow } from './DoseRow';
import { ProgressBar } from './ProgressBar';
import { SummaryPanel, type WidgetProps } from './SummaryPanel';
import { createTakenOverlay, type RowSize } from './takenOverlay';
import { getRootStyle, HEADER_HEIGHT, OPEN_TODAY_ACTION, WIDGET_PADDING } from './widgetStyle';
import { WidgetText } from './WidgetText';

/**
 * The medium widget. Its rows are list items because the PendingIntents of separate buttons can replace each
 * other. The list holds only the rows that fit: each redraw would scroll a longer one back to the top.
 */
export function DoseListPanel({ content, theme, rowWidth, rowHeight }: WidgetProps & RowSize): ReactElement {
  if (!content?.page.length) {
    // The library deletes the images of the previous rows, which show names, only when it draws a list.
    return (
      <ListWidget>
        <SummaryPanel content={content} theme={theme} />
      </ListWidget>
    );
  }

  const { progress, page, pageNote, labels } = content;
  const overlayOptions = { rowWidth, rowHeight, labels, textScale: theme.textScale };
  return (
    <FlexWidget style={getRootStyle(theme)}>
      <FlexWidget
        {...OPEN_TODAY_ACTION}
        accessibilityLabel={[progress?.text, pageNote].filter(Boolean).join(', ')}
        style={{
          width: 'match_parent',
          height: HEADER_HEIGHT,
          justifyContent: 'flex-end',
          paddingHorizontal: WIDGET_PADDING,
          paddingBottom: 3,
        }}
      >
        <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
          {progress && <WidgetText theme={theme} variant="label" text={progress.text} />}
          <FlexWidget style={{ width: 0, flex: 1, alignItems: 'flex-end', marginLeft: 8 }}>
            <WidgetText theme={theme} variant="caption" text={pageNote} />
          </FlexWidget>
        </FlexWidget>
        {progress && <ProgressBar progress={progress} theme={theme} />}
      </FlexWidget>
      <ListWidget>
        {page.map((row, rowIndex) => (
          <DoseRow
            key={row.sortIndex}
            row={row}
            labels={labels}
            height={rowHeight}
            hasDivider={rowIndex > 0}
            takenOverlay={createTakenOverlay(row, rowIndex, overlayOptions)}
            theme={theme}
          />
        ))}
      </ListWidget>
    </FlexWidget>
  );
}
