import { NavigationContext } from 'expo-router/react-navigation';
import { type ReactNode, use, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

import { InertContext } from '@/lib/hooks/inertContext';

interface LiveRegionProps extends ViewProps {
  /** The text of `children`. iOS has no live regions, so VoiceOver receives it as an announcement. */
  message: string;
  /** For content that is part of the screen from the start, of which only changes are announced. */
  isInitiallySilent?: boolean;
}

/** Has a screen reader read its content when it appears or changes. */
export function LiveRegion({ message, isInitiallySilent, ...viewProps }: LiveRegionProps): ReactNode {
  const isInert = use(InertContext);
  const navigation = use(NavigationContext);
  const lastMessageRef = useRef(isInitiallySilent ? message : null);

  useEffect(() => {
    if (Platform.OS !== 'ios' || isInert || message === lastMessageRef.current) return;
    lastMessageRef.current = message;
    if (navigation?.isFocused() ?? true) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [isInert, message, navigation]);

  // `aria-live` does not prevent view flattening, which would remove the region on Android.
  // eslint-disable-next-line no-restricted-syntax -- The effect above covers iOS.
  return <View aria-live="polite" collapsable={false} {...viewProps} />;
}
