import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { useHardwareBackPress } from '@/lib/hooks/useHardwareBackPress';
import { SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

export function TaskProgress({ title, percentage }: { title: string; percentage: number }): ReactNode {
  const colors = useColors();
  // Back would close the screen that is running the task.
  useHardwareBackPress(() => undefined);

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {/* It keeps turning during key derivation, which reports no progress. */}
      <ActivityIndicator aria-hidden size="large" color={colors.action} />
      <LiveRegion message={title}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
      </LiveRegion>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={[styles.track, { backgroundColor: colors.divider }]}
      >
        <View style={{ flex: 1, width: `${percentage}%`, backgroundColor: colors.action }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xxl },
  track: { height: 8, borderRadius: 4, overflow: 'hidden' },
});
