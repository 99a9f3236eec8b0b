import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_RADIUS, SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';
import { useIsNarrowLayout } from '@/lib/theme/useIsNarrowLayout';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { LiveRegion } from './LiveRegion';

const VARIANTS = {
  warning: { background: 'warningContainer', accent: 'warning', icon: 'alert-circle' },
  info: { background: 'actionContainer', accent: 'action', icon: 'information-circle' },
  success: { background: 'surface', accent: 'success', icon: 'checkmark-circle' },
} as const;

interface BannerProps {
  variant?: keyof typeof VARIANTS;
  title: string;
  message?: string;
  /** Buttons, shown below the message. */
  children?: ReactNode;
}

export function Banner({ variant = 'warning', title, message, children }: BannerProps): ReactNode {
  const { background, accent, icon } = VARIANTS[variant];
  const isNarrow = useIsNarrowLayout();
  return (
    <LiveRegion
      role="status"
      message={message ? `${title}. ${message}` : title}
      style={[styles.banner, { backgroundColor: useColors()[background] }]}
    >
      <View style={!isNarrow && styles.titleRow}>
        <Icon name={icon} color={accent} />
        <AppText weight="semiBold" color={accent} style={!isNarrow && styles.title}>
          {title}
        </AppText>
      </View>
      {message ? <AppText>{message}</AppText> : null}
      {children}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: BORDER_RADIUS },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
