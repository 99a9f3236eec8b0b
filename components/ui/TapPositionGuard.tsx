import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { recordTapPosition, useBlockedTapPosition } from '@/lib/hooks/tapBlocking';
import { MIN_TOUCH_SIZE } from '@/lib/theme/layout';

/** Absorbs touches near the last tap after `blockLastTapPosition`. The rest of the screen stays responsive. */
export function TapPositionGuard({ children }: { children: ReactNode }): ReactNode {
  const containerRef = useRef<View>(null);
  const blockedPosition = useBlockedTapPosition();

  function observeTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    const bounds = containerRef.current?.getBoundingClientRect();
    if (bounds) recordTapPosition({ left: pageX - bounds.left, top: pageY - bounds.top });
    return false;
  }

  return (
    <View ref={containerRef} onStartShouldSetResponderCapture={observeTouch} style={styles.container}>
      {children}
      {blockedPosition && <View collapsable={false} style={[styles.blockedArea, blockedPosition]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  blockedArea: {
    position: 'absolute',
    width: 2 * MIN_TOUCH_SIZE,
    height: 2 * MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE,
  },
});
