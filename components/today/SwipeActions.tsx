import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/ui/AppText';
import { translateText } from '@/lib/i18n';
import { ANIMATION_DURATION_MS, BORDER_RADIUS, SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

import { lockAllRows } from './doubleTapGuard';

/** Both distances are long enough that an unsteady tap or scroll does not count as a swipe. */
const ACTIVATION_DISTANCE = 24;
const COMMIT_DISTANCE = 112;

interface SwipeActionsProps {
  /** A swipe to the right takes the dose, and a swipe to the left skips it. */
  onSwipe: (actionType: 'take' | 'skip') => void;
  children: ReactNode;
}

export function SwipeActions({ onSwipe, children }: SwipeActionsProps): ReactNode {
  const colors = useColors();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE / 2, ACTIVATION_DISTANCE / 2])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= COMMIT_DISTANCE)
        scheduleOnRN(onSwipe, translationX > 0 ? 'take' : 'skip');
      // The buttons moved with the finger, and must not take its release for a tap.
      else scheduleOnRN(lockAllRows);
      const timing = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };
      offset.set(withTiming(0, timing, () => scheduleOnRN(setIsSwiping, false)));
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false} style={isSwiping && styles.swiping}>
        {isSwiping && (
          <View
            aria-hidden
            style={[StyleSheet.absoluteFill, styles.labels, { backgroundColor: colors.actionContainer }]}
          >
            <AppText weight="semiBold" color="action">
              {translateText('today.action.take')}
            </AppText>
            <AppText weight="semiBold">{translateText('today.action.skip')}</AppText>
          </View>
        )}
        <Animated.View style={[styles.content, { backgroundColor: colors.background }, offsetStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  swiping: { overflow: 'hidden' },
  content: { gap: SPACING.sm },
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    borderRadius: BORDER_RADIUS,
  },
});
