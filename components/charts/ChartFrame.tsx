import { type ReactNode, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/lib/theme/layout';

interface ChartFrameProps {
  /** Replaces the drawing for screen readers. */
  summary: string;
  /** Reserved while the plot loads, so the screen does not shift. */
  height: number;
  /** The labels at the two ends of the time axis. */
  startLabel: string;
  endLabel: string;
  /** The width of the value axis, by which `startLabel` is indented. */
  axisInset?: number;
  /** The plot. Load it with `React.lazy`, so that Skia is not evaluated at launch. */
  children: ReactNode;
}

export function ChartFrame({
  summary,
  height,
  startLabel,
  endLabel,
  axisInset = 0,
  children,
}: ChartFrameProps): ReactNode {
  return (
    <View accessible role="img" aria-label={summary} style={styles.frame}>
      <View style={{ height }}>
        <Suspense>{children}</Suspense>
      </View>
      <View style={[styles.timeAxis, { paddingLeft: axisInset }]}>
        <AppText variant="compactCaption" color="textSecondary">
          {startLabel}
        </AppText>
        <AppText variant="compactCaption" color="textSecondary">
          {endLabel}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A plot has no gestures of its own, so a drag that starts on it scrolls the screen.
  frame: { gap: SPACING.xs, pointerEvents: 'none' },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
});
