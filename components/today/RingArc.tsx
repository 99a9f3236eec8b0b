/** Drawn with two clipped, rotating half rings, so that Today does not load Skia. */
import { memo, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

export const STROKE_WIDTH = 8;

/** Fills its square parent. The arc starts at the top and covers `fraction` of the circle, clockwise. */
export function RingArc({ fraction }: { fraction: number }): ReactNode {
  const colors = useColors();
  const degrees = useSharedValue(360 * fraction);
  useEffect(() => {
    degrees.set(
      withTiming(360 * fraction, { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [degrees, fraction]);

  return (
    <>
      <View style={[styles.fill, styles.circle, { borderColor: colors.divider }]} />
      <AnimatedArc degrees={degrees} color={fraction === 1 ? colors.success : colors.action} />
    </>
  );
}

const AnimatedArc = memo(function AnimatedArc({
  degrees,
  color,
}: {
  degrees: SharedValue<number>;
  color: string;
}): ReactNode {
  const arcStyle = useAnimatedStyle(() => ({ opacity: Math.min(degrees.get(), 1) }));
  const firstHalfStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${Math.min(degrees.get(), 180)}deg` }],
  }));
  const secondHalfStyle = useAnimatedStyle(() => ({
    opacity: degrees.get() > 180 ? 1 : 0,
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));
  const endCapStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));

  const cap = <View style={[styles.cap, { backgroundColor: color }]} />;
  const halfRing = (
    <View style={styles.leftClip}>
      <View style={[styles.leftClipContent, styles.circle, { borderColor: color }]} />
    </View>
  );
  return (
    <Animated.View style={[styles.fill, styles.arc, arcStyle]}>
      <View style={styles.rightClip}>
        <Animated.View style={[styles.rightClipContent, firstHalfStyle]}>{halfRing}</Animated.View>
      </View>
      <View style={styles.leftClip}>
        <Animated.View style={[styles.leftClipContent, secondHalfStyle]}>{halfRing}</Animated.View>
      </View>
      {cap}
      <Animated.View style={[styles.fill, firstHalfStyle]}>{cap}</Animated.View>
      <Animated.View style={[styles.fill, endCapStyle]}>{cap}</Animated.View>
    </Animated.View>
  );
});

const fullHeight = { position: 'absolute', top: 0, bottom: 0 } as const;

const styles = StyleSheet.create({
  fill: { ...fullHeight, left: 0, right: 0 },
  arc: { overflow: 'hidden' },
  circle: { borderWidth: STROKE_WIDTH, borderRadius: 999 },
  leftClip: { ...fullHeight, left: 0, width: '50%', overflow: 'hidden' },
  leftClipContent: { ...fullHeight, left: 0, width: '200%' },
  rightClip: { ...fullHeight, right: 0, width: '50%', overflow: 'hidden' },
  rightClipContent: { ...fullHeight, right: 0, width: '200%' },
  cap: { alignSelf: 'center', width: STROKE_WIDTH, height: STROKE_WIDTH, borderRadius: STROKE_WIDTH / 2 },
});
