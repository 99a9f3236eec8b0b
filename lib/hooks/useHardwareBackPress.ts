import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { InertContext } from './inertContext';

/** Takes Android's Back button from the navigator and from every component that mounted earlier. */
export function useHardwareBackPress(onPress: () => void): void {
  const isInert = use(InertContext);
  const handlePress = useEffectEvent(() => {
    // A link can open a prompt below the lock screen.
    if (isInert) return false;
    onPress();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}
