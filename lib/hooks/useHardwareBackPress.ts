import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's Back button from the navigator and from every component that mounted earlier. */
export function useHardwareBackPress(onPress: () => void): void {
  const handlePress = useEffectEvent(() => {
    onPress();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}
