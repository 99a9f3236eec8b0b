import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import { type ScrollView, useWindowDimensions, type View } from 'react-native';

import type { DoseGroup } from '@/lib/core/domain/today/doseGroup';
import { useServices } from '@/lib/hooks/useAppContext';

/** A group that starts within this fraction of the window is usable with the summary still in view. */
const VISIBLE_WINDOW_FRACTION = 0.55;

interface ScrollRefs {
  contentRef: RefObject<View | null>;
  summaryRef: RefObject<View | null>;
  currentGroupRef: RefObject<View | null>;
}

function measureOffset(view: View | null, ancestor: View | null): Promise<number> {
  return new Promise((resolve) =>
    view && ancestor ? view.measureLayout(ancestor, (_left, top) => resolve(top)) : resolve(0),
  );
}

/** Scrolls to the current group at launch, on resume and when a dose time arrives, but never after an action. */
export function useScrollToCurrentGroup(
  scrollViewRef: RefObject<ScrollView | null>,
  groups: DoseGroup[],
): ScrollRefs {
  const { appLifecycle } = useServices();
  const { height: windowHeight } = useWindowDimensions();
  const contentRef = useRef<View>(null);
  const summaryRef = useRef<View>(null);
  const currentGroupRef = useRef<View>(null);
  const latestDoseTime = groups.filter(({ hasStarted }) => hasStarted).at(-1)?.scheduledAt;

  const scrollToCurrentGroup = useEffectEvent(async () => {
    const summaryOffset = await measureOffset(summaryRef.current, contentRef.current);
    const groupOffset = await measureOffset(currentGroupRef.current, contentRef.current);
    // A banner above the summary must not be scrolled away before it is read.
    const staysAtTop = summaryOffset > 0 || groupOffset < VISIBLE_WINDOW_FRACTION * windowHeight;
    scrollViewRef.current?.scrollTo({ y: staysAtTop ? 0 : groupOffset, animated: false });
  });

  useEffect(() => {
    void scrollToCurrentGroup();
    let wasInBackground = false;
    return appLifecycle.subscribe((state) => {
      if (state === 'active' && wasInBackground) void scrollToCurrentGroup();
      if (state !== 'inactive') wasInBackground = state === 'background';
    });
  }, [appLifecycle, latestDoseTime]);

  return { contentRef, summaryRef, currentGroupRef };
}
