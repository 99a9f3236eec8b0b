import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** While `isInert`, its content stays mounted but is unreachable by touch, keyboard and screen reader. */
export function InertView({ isInert, style, ...viewProps }: ViewProps & { isInert: boolean }): ReactNode {
  // react-native-web forwards `inert`, which React Native's types do not declare.
  const inertProps = { inert: isInert, 'aria-hidden': isInert };
  return (
    <View
      collapsable={false}
      {...inertProps}
      {...viewProps}
      style={[style, isInert && { pointerEvents: 'none' }]}
    />
  );
}
