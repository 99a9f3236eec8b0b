import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

import { LongTitle } from './LongTitle';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenContainerProps extends ScreenHeaderProps {
  /** Implies `isRoot`. The tab bar covers the bottom inset. */
  isTab?: boolean;
  /** Pass false when `children` is a list that scrolls itself; give it `listContentStyle` and a `LongTitle`. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScreenContainer({
  isTab,
  isRoot = isTab,
  isScrollable = true,
  scrollViewRef,
  footer,
  children,
  ...headerProps
}: ScreenContainerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const screenStyle = {
    backgroundColor: useColors().background,
    paddingTop: insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.fill, screenStyle]}>
      {/* Android draws edge to edge and does not resize the window for the keyboard, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScreenHeader isRoot={isRoot} {...headerProps} />
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[listContentStyle, styles.scrollContent]}
          >
            <LongTitle title={headerProps.title} />
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

export const listContentStyle = { paddingHorizontal: GUTTER, paddingBottom: SPACING.xl };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
});
