import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { MIN_ROW_HEIGHT, SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';
import { useIsNarrowLayout } from '@/lib/theme/useIsNarrowLayout';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. It must not be interactive; use `control` for that. */
  trailing?: ReactNode;
  /** Replaces the chevron too, and stays at the end of the row in a narrow layout. */
  trailingIcon?: ReactNode;
  /** A separate control at the end of the row, outside its pressable area. */
  control?: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'switch' | 'radio' | 'checkbox';
  isChecked?: boolean;
  accessibilityLabel?: string;
  /** Further lines below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  trailingIcon = <Icon name="chevron-forward" color="textSecondary" size={18} />,
  control,
  onPress,
  role,
  isChecked,
  accessibilityLabel,
  children,
}: ListRowProps): ReactNode {
  const colors = useColors();
  // In a narrow layout the text takes the width, so that a medicine's name is not broken within a word.
  const isNarrow = useIsNarrowLayout();
  const hasTrailingIcon =
    onPress && trailing === undefined && !control && (!isNarrow || leading === undefined);
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText weight="medium" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
        {isNarrow && trailing}
      </View>
      {hasTrailingIcon ? trailingIcon : !isNarrow && trailing}
    </>
  );

  return (
    <View style={[styles.row, { borderBottomColor: colors.divider }]}>
      {onPress ? (
        <PressableSurface
          role={role}
          aria-checked={isChecked}
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </PressableSurface>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, borderBottomWidth: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_ROW_HEIGHT,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
