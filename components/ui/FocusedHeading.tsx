import { type ReactNode, use, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, type StyleProp, View, type ViewStyle } from 'react-native';

import { InertContext } from '@/lib/hooks/inertContext';

import { AppText } from './AppText';

/** A heading that takes the screen reader's focus when it becomes reachable. */
export function FocusedHeading({ title, style }: { title: string; style?: StyleProp<ViewStyle> }): ReactNode {
  const viewRef = useRef<View>(null);
  const isInert = use(InertContext);
  useEffect(() => {
    if (isInert) return;
    // react-native-web has no `sendAccessibilityEvent`; a browser's screen reader follows the keyboard focus.
    if (Platform.OS === 'web') return viewRef.current?.focus();

    // The native view is mounted after React's commit, and ignores an event that arrives before that.
    const frameId = requestAnimationFrame(() => {
      if (viewRef.current) AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
    });
    return () => cancelAnimationFrame(frameId);
  }, [isInert]);

  return (
    <View ref={viewRef} accessible role="heading" tabIndex={0} style={style}>
      <AppText variant="heading">{title}</AppText>
    </View>
  );
}
