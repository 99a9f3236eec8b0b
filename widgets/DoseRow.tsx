import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { WidgetLabels, WidgetRow } from '@/lib/core/domain/widgets/widgetSnapshot';

import type { TakenOverlay } from './takenOverlay';
import {
  formatTakenLabel,
  getTakeButtonSize,
  OPEN_TODAY_ACTION,
  WIDGET_PADDING,
  type WidgetTheme,
} from './widgetStyle';
import { WidgetText } from './WidgetText';

/** DoseWidgetProvider.kt handles this click, without JavaScript. */
export const TAKE_CLICK_ACTION = 'TAKE';

const STATE_COLORS = { taken: 'success', skipped: 'textSecondary', missed: 'warning' } as const;

interface DoseRowProps {
  row: WidgetRow;
  labels: WidgetLabels;
  height: number;
  hasDivider: boolean;
  takenOverlay: TakenOverlay;
  theme: WidgetTheme;
}

function TakeButton({
  row,
  takenOverlay,
  theme,
}: Pick<DoseRowProps, 'row' | 'takenOverlay' | 'theme'>): ReactElement {
  const isDue = row.state === 'due';
  return (
    <FlexWidget
      clickAction={TAKE_CLICK_ACTION}
      clickActionData={{
        doseIdsJson: JSON.stringify(row.doseIds),
        takenOverlayJson: JSON.stringify(takenOverlay),
      }}
      accessibilityLabel={row.takeAccessibilityLabel}
      style={{
        ...getTakeButtonSize(row.takeLabel, theme.textScale),
        justifyContent: 'center',
        borderRadius: 12,
      }}
    >
      <FlexWidget
        style={{
          width: 'match_parent',
          height: 42,
          justifyContent: 'center',
          alignItems: 'center',
          borderRadius: 12,
          backgroundColor: isDue ? theme.colors.action : theme.colors.surface,
        }}
      >
        <WidgetText
          theme={theme}
          variant="label"
          color={isDue ? 'onAction' : 'textPrimary'}
          text={row.takeLabel}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

export function DoseRow({
  row,
  labels,
  height,
  hasDivider,
  takenOverlay,
  theme,
}: DoseRowProps): ReactElement {
  const { state } = row;
  const isOpen = state === 'due' || state === 'open';
  const detail = isOpen ? row.openDetail : row.closedDetail;
  return (
    <FlexWidget
      {...OPEN_TODAY_ACTION}
      accessibilityLabel={[row.title, detail, ...(isOpen ? [] : [labels[state]])].join(', ')}
      style={{ width: 'match_parent', height, paddingHorizontal: WIDGET_PADDING }}
    >
      {hasDivider && (
        <FlexWidget style={{ width: 'match_parent', height: 1, backgroundColor: theme.colors.divider }} />
      )}
      <FlexWidget
        style={{ width: 'match_parent', height: 0, flex: 1, flexDirection: 'row', alignItems: 'center' }}
      >
        <FlexWidget style={{ width: 0, flex: 1, marginRight: 8 }}>
          <WidgetText theme={theme} variant="label" truncate="MIDDLE" text={row.title} />
          <WidgetText theme={theme} variant="caption" text={detail} />
        </FlexWidget>
        {isOpen ? (
          <TakeButton row={row} takenOverlay={takenOverlay} theme={theme} />
        ) : (
          <WidgetText
            theme={theme}
            variant="label"
            color={STATE_COLORS[state]}
            text={state === 'taken' ? formatTakenLabel(labels) : labels[state]}
          />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}
