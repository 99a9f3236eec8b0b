/**
 * Overlays are drawn inside the app's own view tree. A native `Modal` is a separate window: the app lock
 * could not cover it, and iOS refuses to present a picker or share sheet while one is closing.
 */
import { type ReactNode, useId, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { removeOverlayLayer, setOverlayLayer, useOverlayStore } from '@/lib/hooks/useOverlayStore';

import { InertView } from './InertView';

/** Renders `children` above every screen. They receive the contexts of `OverlayHost`, not those of the screen. */
export function OverlayPortal({ children }: { children: ReactNode }): ReactNode {
  const layerId = useId();
  useLayoutEffect(() => setOverlayLayer(layerId, children), [layerId, children]);
  useLayoutEffect(() => () => removeOverlayLayer(layerId), [layerId]);
  return null;
}

export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const layers = useOverlayStore((state) => state.layers);
  return (
    <View style={styles.fill}>
      <InertView isInert={layers.size > 0} style={styles.fill}>
        {children}
      </InertView>
      {[...layers].map(([layerId, content], layerIndex) => (
        <InertView key={layerId} isInert={layerIndex < layers.size - 1} style={StyleSheet.absoluteFill}>
          {content}
        </InertView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
