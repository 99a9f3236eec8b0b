import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { WidgetProgress } from '@/lib/core/domain/widgets/widgetSnapshot';

import type { WidgetTheme } from './widgetStyle';

const BAR_STYLE = { height: 5, borderRadius: 3 };

export function ProgressBar({
  progress: { takenCount, scheduledCount },
  theme: { colors },
}: {
  progress: WidgetProgress;
  theme: WidgetTheme;
}): ReactElement {
  const fillColor = takenCount === scheduledCount ? colors.success : colors.action;
  return (
    <FlexWidget
      style={{
        ...BAR_STYLE,
        flexDirection: 'row',
        width: 'match_parent',
        marginTop: 5,
        backgroundColor: colors.divider,
      }}
    >
      <FlexWidget style={{ ...BAR_STYLE, width: 0, flex: takenCount, backgroundColor: fillColor }} />
      <FlexWidget style={{ width: 0, flex: scheduledCount - takenCount }} />
    </FlexWidget>
  );
}
