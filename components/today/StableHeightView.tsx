import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, type StyleProp, View, type ViewStyle } from 'react-native';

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
    if (!isScreenHidden) setContentHeight(layout.height);
  }

  return (
    <View style={useIsLayoutFrozen() && { height, overflow: 'hidden' }}>
      <View style={style} onLayout={handleLayout}>
        {children}
      </View>
    </View>
  );
}
