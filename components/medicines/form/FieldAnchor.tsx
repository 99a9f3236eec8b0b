import { createContext, type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useRequiredContext } from '@/lib/hooks/useAppContext';
import { SPACING } from '@/lib/theme/layout';

export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

interface FieldAnchorProps {
  /** The `ref` of a react-hook-form field. A failed submit calls `focus` on the first invalid one. */
  ref: Ref<{ focus: () => void }>;
  children: ReactNode;
}

/** Lets a field without a text input scroll into view when it is focused. */
export function FieldAnchor({ ref, children }: FieldAnchorProps): ReactNode {
  const scrollToView = useRequiredContext(ScrollToViewContext, 'ScrollToViewContext');
  const viewRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({
    focus() {
      Keyboard.dismiss();
      if (viewRef.current) scrollToView(viewRef.current);
    },
  }));

  return (
    <View ref={viewRef} collapsable={false} style={styles.anchor}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { gap: SPACING.xs },
});
