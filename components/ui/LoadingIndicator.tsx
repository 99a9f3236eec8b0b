import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

export function LoadingIndicator(): ReactNode {
  return (
    <ActivityIndicator
      aria-label={translateText('common.loading')}
      size="large"
      color={useColors().action}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: SPACING.xl },
});
