import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBackPress } from '@/lib/hooks/useHardwareBackPress';
import { translateText } from '@/lib/i18n';
import { BORDER_RADIUS, GUTTER, MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/layout';
import { TEXT_VARIANTS } from '@/lib/theme/typography';
import { useColors } from '@/lib/theme/useColors';

import { FocusedHeading } from './FocusedHeading';
import { IconButton } from './IconButton';
import { OverlayPortal } from './Overlay';
import { PressableSurface } from './PressableSurface';

interface DialogProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal sheet at the bottom of the screen. It is open while it is mounted. */
export function Dialog(props: DialogProps): ReactNode {
  // A link can show another screen while the dialog's own stays mounted.
  if (!useIsFocused()) return null;
  return (
    <OverlayPortal>
      <DialogSheet {...props} />
    </OverlayPortal>
  );
}

function DialogSheet({ title, onDismiss, children }: DialogProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  useHardwareBackPress(onDismiss);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: insets.top + SPACING.xl }]}
    >
      <PressableSurface
        aria-hidden
        tabIndex={-1}
        onPress={() => onDismiss()}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={[styles.sheet, { backgroundColor: colors.background, borderColor: colors.divider }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
        >
          <View style={styles.titleRow}>
            <FocusedHeading key={title} title={title} style={styles.title} />
            <IconButton icon="close" accessibilityLabel={translateText('common.close')} onPress={onDismiss} />
          </View>
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: 2 * BORDER_RADIUS,
    borderTopRightRadius: 2 * BORDER_RADIUS,
  },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -SPACING.md },
  title: { flex: 1, minWidth: 0, paddingTop: (MIN_TOUCH_SIZE - TEXT_VARIANTS.heading.lineHeight) / 2 },
});
