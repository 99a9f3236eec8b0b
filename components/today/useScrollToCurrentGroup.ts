import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import { type ScrollView, useWindowDimensions, type View } from 'react-native';

import { findLatestStartedGroup } from '@/lib/core/domain/today/doseGroup';
import type { TodayModel } from '@/lib/core/usecases/today/readToday';
import { readTravelStatus } from '@/lib/core/usecases/travel/readTravelStatus';
import { useServices } from '@/lib/hooks/useAppContext';
import { useReadModel } from '@/lib/hooks/useReadModel';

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

/** Counts the returns from the background. A system prompt, which only makes the app inactive, is not one. */
function useResumeCount(): number {
  const { appLifecycle } = useServices();
  const [resumeCount, setResumeCount] = useState(0);
  useEffect(() => {
    let previousState = appLifecycle.getState();
    return appLifecycle.subscribe((state) => {
      if (previousState === 'background') setResumeCount((count) => count + 1);
      previousState = state;
    });
  }, [appLifecycle]);
  return resumeCount;
}

/** Scrolls to the current group at launch, on resume and when a dose time arrives, but never after an action. */
export function useScrollToCurrentGroup(
  scrollViewRef: RefObject<ScrollView | null>,
  { groups, display }: TodayModel,
): ScrollRefs {
  const resumeCount = useResumeCount();
  const { height: windowHeight } = useWindowDimensions();
  const contentRef = useRef<View>(null);
  const summaryRef = useRef<View>(null);
  const currentGroupRef = useRef<View>(null);
  const latestDoseTime = findLatestStartedGroup(groups)?.scheduledAt;
  // The user scrolls to answer this prompt, and the same offset would then be in the middle of a group.
  const hasTravelPrompt = useReadModel(readTravelStatus)?.isSwitchDeclined === false;

  const scrollToCurrentGroup = useEffectEvent(async () => {
    const summaryOffset = await measureOffset(summaryRef.current, contentRef.current);
    const groupOffset = await measureOffset(currentGroupRef.current, contentRef.current);
    // A banner above the summary must not be scrolled away before it is read.
    const staysAtTop = summaryOffset > 0 || groupOffset < VISIBLE_WINDOW_FRACTION * windowHeight;
    scrollViewRef.current?.scrollTo({ y: staysAtTop ? 0 : groupOffset, animated: false });
  });

  useEffect(() => {
    void scrollToCurrentGroup();
  }, [resumeCount, latestDoseTime, display.timeZone, hasTravelPrompt]);

  return { contentRef, summaryRef, currentGroupRef };
}
