import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/lib/hooks/navigateBack';
import { translateText } from '@/lib/i18n';
import { GUTTER, SPACING } from '@/lib/theme/layout';
import { useIsNarrowLayout } from '@/lib/theme/useIsNarrowLayout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { isLongTitle } from './LongTitle';

export interface ScreenHeaderProps {
  title?: string;
  /** A root screen, such as a tab, has a large title and no Back button. */
  isRoot?: boolean;
  /** Shown at the end of the header. */
  headerAction?: ReactNode;
  /** For a screen outside the navigator. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  isRoot,
  headerAction,
  onBack = navigateBack,
}: ScreenHeaderProps): ReactNode {
  const heading =
    title && !isLongTitle(title) ? (
      <AppText role="heading" variant={isRoot ? 'title' : 'heading'}>
        {title}
      </AppText>
    ) : null;
  // Between Back and an action, large text would break within a word.
  const isHeadingBelow = useIsNarrowLayout() && !isRoot && Boolean(headerAction);

  return (
    <View style={[styles.header, (isRoot || isHeadingBelow) && styles.wrappingHeader]}>
      {!isRoot && (
        <IconButton
          icon="arrow-back"
          accessibilityLabel={translateText('common.back')}
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      <View style={isRoot ? styles.rootTitle : styles.title}>{!isHeadingBelow && heading}</View>
      {headerAction}
      {isHeadingBelow && <View style={styles.titleBelow}>{heading}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  wrappingHeader: { flexWrap: 'wrap', alignContent: 'center' },
  backButton: { marginLeft: -SPACING.md },
  title: { flex: 1, paddingRight: SPACING.sm },
  titleBelow: { width: '100%' },
  rootTitle: { flexGrow: 1, maxWidth: '100%', paddingRight: SPACING.sm },
});
