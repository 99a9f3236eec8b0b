import { type ReactNode, use } from 'react';
import { View, type ViewProps } from 'react-native';

import { InertContext } from '@/lib/hooks/inertContext';

/** While `isInert`, its content stays mounted but is unreachable by touch, keyboard and screen reader. */
export function InertView({ isInert, style, ...viewProps }: ViewProps & { isInert: boolean }): ReactNode {
  const isAncestorInert = use(InertContext);
  // react-native-web forwards `inert`, which React Native's types do not declare.
  const inertProps = { inert: isInert, 'aria-hidden': isInert };
  return (
    <InertContext value={isAncestorInert || isInert}>
      <View
        collapsable={false}
        {...inertProps}
        {...viewProps}
        style={[style, isInert && { pointerEvents: 'none' }]}
      />
    </InertContext>
  );
}
