import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

/** The chart's diamond marker with its meaning in words. */
export function OutsideTargetLabel(): ReactNode {
  return (
    <View style={styles.row}>
      <View style={[styles.diamond, { backgroundColor: useColors().warning }]} />
      <AppText variant="caption" color="warning" style={styles.text}>
        {translateText('vitals.outsideTarget')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  diamond: { width: 9, height: 9, marginLeft: 2, transform: [{ rotate: '45deg' }] },
  text: { flexShrink: 1 },
});
