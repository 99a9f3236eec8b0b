import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export function FactRow({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} color="textSecondary" size={20} />
      <AppText variant="caption" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1, minWidth: 0 },
});
