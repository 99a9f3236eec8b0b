import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { WidgetContent } from '@/lib/core/domain/widgets/resolveWidgetContent';
import { translateText } from '@/lib/i18n';

import { ProgressBar } from './ProgressBar';
import { getRootStyle, OPEN_TODAY_ACTION, WIDGET_PADDING, type WidgetTheme } from './widgetStyle';
import { WidgetText } from './WidgetText';

export interface WidgetProps {
  /** Null without a usable snapshot. */
  content: WidgetContent | null;
  theme: WidgetTheme;
}

/** The next dose or a message, above the progress. It is the small widget, and the medium one without rows. */
export function SummaryPanel({ content, theme }: WidgetProps): ReactElement {
  const { nextRow, nextRowNote, progress } = content ?? {};
  const message = content?.message ?? translateText('widgets.message.outdated', { returnObjects: true });
  const lines = nextRow
    ? [nextRow.caption, nextRow.time, nextRow.title, nextRowNote]
    : [message.title, message.detail];
  return (
    <FlexWidget
      {...OPEN_TODAY_ACTION}
      accessibilityLabel={[...lines, progress?.text].filter(Boolean).join(', ')}
      style={{ ...getRootStyle(theme), padding: WIDGET_PADDING }}
    >
      {nextRow ? (
        <FlexWidget style={{ width: 'match_parent', height: 0, flex: 1 }}>
          <WidgetText
            theme={theme}
            variant="caption"
            color={nextRow.state === 'due' ? 'action' : 'textSecondary'}
            text={nextRow.caption}
          />
          <WidgetText theme={theme} variant="figure" text={nextRow.time} />
          <WidgetText
            theme={theme}
            variant="label"
            maxLines={nextRowNote ? 1 : 2}
            // MIDDLE keeps the strength whole, but Android supports it only on a single line.
            truncate={nextRowNote ? 'MIDDLE' : 'END'}
            text={nextRow.title}
          />
          {nextRowNote && <WidgetText theme={theme} variant="caption" text={nextRowNote} />}
        </FlexWidget>
      ) : (
        <FlexWidget style={{ width: 'match_parent', height: 0, flex: 1, flexGap: 4 }}>
          <WidgetText theme={theme} variant="heading" maxLines={2} text={message.title} />
          <WidgetText theme={theme} variant="caption" maxLines={3} text={message.detail} />
        </FlexWidget>
      )}
      <WidgetText
        theme={theme}
        variant="caption"
        color={progress ? 'textSecondary' : 'action'}
        text={progress?.text ?? translateText('common.appName')}
      />
      {progress && <ProgressBar progress={progress} theme={theme} />}
    </FlexWidget>
  );
}
