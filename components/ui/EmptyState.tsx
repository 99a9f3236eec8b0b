import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons, shown below the message. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: useColors().actionContainer }]}>
        <Icon name={icon} color="action" size={40} />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, paddingVertical: SPACING.xl },
  iconCircle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 88,
    height: 88,
    marginBottom: SPACING.sm,
    borderRadius: 44,
  },
  message: { marginBottom: SPACING.lg },
});
