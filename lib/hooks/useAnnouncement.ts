import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { InertContext } from './inertContext';

/** Has VoiceOver read `message` when it appears or changes. iOS ignores `aria-live`, which does this elsewhere. */
export function useAnnouncement(message: string | null | undefined): void {
  const isInert = use(InertContext);
  const lastMessageRef = useRef<typeof message>(null);

  useEffect(() => {
    if (isInert || message === lastMessageRef.current) return;
    lastMessageRef.current = message;
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [isInert, message]);
}
