/** Draws a react-native-android-widget tree in the DOM, for the style properties that widgets/ uses. */
import { Children, type CSSProperties, type ReactElement, type ReactNode } from 'react';
import {
  FlexWidget,
  type FlexWidgetProps,
  type FlexWidgetStyle,
  ListWidget,
  TextWidget,
  type TextWidgetProps,
} from 'react-native-android-widget';

import { browserAlarmSystem } from '@/dev/web/services/alarmSystem';
import { TAKE_CLICK_ACTION } from '@/widgets/DoseRow';

function toFlexCss({
  width,
  height,
  flex = 0,
  flexGap,
  paddingHorizontal,
  ...style
}: FlexWidgetStyle): CSSProperties {
  return {
    ...style,
    width: width === 'match_parent' ? '100%' : width,
    height: height === 'match_parent' ? '100%' : height,
    flexGrow: flex,
    gap: flexGap,
    paddingInline: paddingHorizontal,
  };
}

function FlexElement({
  style = {},
  children,
  accessibilityLabel,
  clickAction,
  clickActionData,
}: FlexWidgetProps): ReactNode {
  const props = {
    className: 'widget-flex',
    'aria-label': accessibilityLabel,
    style: toFlexCss(style),
    children: Children.map(children, (child) => child && <WidgetElement element={child} />),
  };
  if (clickAction !== TAKE_CLICK_ACTION) return <div role={accessibilityLabel && 'group'} {...props} />;
  const doseIds = JSON.parse(clickActionData?.doseIdsJson as string);
  return <button {...props} onClick={() => browserAlarmSystem.queueAction('take', doseIds, 'widget')} />;
}

function TextElement({ text, maxLines, style }: TextWidgetProps): ReactNode {
  return (
    <span
      className={maxLines === 1 ? 'widget-line' : 'widget-paragraph'}
      style={{ ...(style as CSSProperties), WebkitLineClamp: maxLines }}
    >
      {text}
    </span>
  );
}

export function WidgetElement({ element: { type, props } }: { element: ReactElement }): ReactNode {
  if (type === TextWidget) return <TextElement {...(props as TextWidgetProps)} />;
  if (type === FlexWidget) return <FlexElement {...(props as FlexWidgetProps)} />;
  if (type === ListWidget) {
    return (
      <FlexElement {...(props as FlexWidgetProps)} style={{ width: 'match_parent', height: 0, flex: 1 }} />
    );
  }
  return <WidgetElement element={(type as (componentProps: unknown) => ReactElement)(props)} />;
}
