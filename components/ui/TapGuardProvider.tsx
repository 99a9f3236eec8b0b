import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { DOUBLE_TAP_WINDOW_MS, type TapGuard, TapGuardContext } from '@/lib/hooks/tapGuardContext';

/** How far beyond the control's edge an unsteady second tap is still blocked. */
const AREA_MARGIN = 12;

type Area = Record<'left' | 'top' | 'width' | 'height', number>;

interface Block {
  /** The area of the last pressed control. */
  area: Area | null;
  isActive: boolean;
}

function measureArea(control: View, container: View): Area {
  const { left, top, width, height } = control.getBoundingClientRect();
  const origin = container.getBoundingClientRect();
  return {
    left: left - origin.left - AREA_MARGIN,
    top: top - origin.top - AREA_MARGIN,
    width: width + 2 * AREA_MARGIN,
    height: height + 2 * AREA_MARGIN,
  };
}

function containsPoint({ left, top, width, height }: Area, x: number, y: number): boolean {
  return x >= left && x <= left + width && y >= top && y <= top + height;
}

/**
 * Covers the area of a pressed control, so that the second tap of a double tap reaches neither that control nor
 * whatever replaces it. The rest of the screen stays responsive.
 */
export function TapGuardProvider({ children }: { children: ReactNode }): ReactNode {
  const containerRef = useRef<View>(null);
  // A store, because React Native dispatches queued touches in one batch, with no render between them.
  const [blockStore] = useState(() => createStore<Block>(() => ({ area: null, isActive: false })));
  const block = useStore(blockStore);

  const tapGuard = useMemo<TapGuard>(
    () => ({
      blockControlArea(control) {
        if (containerRef.current)
          blockStore.setState({ area: measureArea(control, containerRef.current), isActive: true });
      },
      blockLastArea: () => blockStore.setState(({ area }) => ({ isActive: area !== null })),
    }),
    [blockStore],
  );

  // The window starts after the commit, so a slow render does not shorten it.
  useEffect(() => {
    if (!block.isActive) return;
    const timer = setTimeout(() => {
      // A newer block may not have rendered yet.
      if (blockStore.getState() === block) blockStore.setState({ isActive: false });
    }, DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [block, blockStore]);

  /** A phone picks a touch's target on the UI thread, which can be before the covering view is mounted. */
  function shouldCaptureTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    const { area, isActive } = blockStore.getState();
    if (!isActive || !area || !containerRef.current) return false;
    const origin = containerRef.current.getBoundingClientRect();
    return containsPoint(area, pageX - origin.left, pageY - origin.top);
  }

  return (
    <View
      ref={containerRef}
      collapsable={false}
      onStartShouldSetResponderCapture={shouldCaptureTouch}
      style={styles.container}
    >
      <TapGuardContext value={tapGuard}>{children}</TapGuardContext>
      {block.isActive && <View collapsable={false} style={[styles.blockedArea, block.area]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  blockedArea: { position: 'absolute' },
});
