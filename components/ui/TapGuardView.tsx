import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type BlockScope, useAreTapsBlocked } from '@/lib/hooks/tapBlocking';

interface TapGuardViewProps {
  scope?: BlockScope;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Absorbs touches after `blockTaps`, or after `blockScreenTaps` when `scope` is `screen`. */
export function TapGuardView({ scope, style, children }: TapGuardViewProps): ReactNode {
  return (
    <View style={style}>
      {children}
      {useAreTapsBlocked(scope) && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
