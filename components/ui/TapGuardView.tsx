import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAreTapsBlocked } from '@/lib/hooks/tapBlocking';

interface TapGuardViewProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Absorbs touches after `blockTaps`. */
export function TapGuardView({ style, children }: TapGuardViewProps): ReactNode {
  return (
    <View style={style}>
      {children}
      {useAreTapsBlocked() && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
