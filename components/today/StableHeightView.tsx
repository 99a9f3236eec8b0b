import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, type StyleProp, View, type ViewStyle } from 'react-native';

import { blockTaps } from '@/lib/hooks/tapBlocking';
import { MIN_TOUCH_SIZE } from '@/lib/theme/layout';

import { useFrozenValue, useIsLayoutFrozen } from './doubleTapGuard';

/** Keeps its height while the layout is frozen, so that its content can change without moving the rows below. */
export function StableHeightView({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const [contentHeight, setContentHeight] = useState<number>();
  const height = useFrozenValue(contentHeight);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const isScreenHidden = layout.width === 0;
    if (isScreenHidden) return;
    // A dismissed banner moves the rows under the finger that dismissed it.
    if (contentHeight !== undefined && contentHeight - layout.height >= MIN_TOUCH_SIZE) blockTaps();
    setContentHeight(layout.height);
  }

  return (
    <View style={useIsLayoutFrozen() && { height, overflow: 'hidden' }}>
      <View style={style} onLayout={handleLayout}>
        {children}
      </View>
    </View>
  );
}
