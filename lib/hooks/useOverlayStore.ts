import type { ReactNode } from 'react';
import { create } from 'zustand';

/** The content of each mounted `OverlayPortal`, keyed by portal id, bottom layer first. */
export const useOverlayStore = create<{ layers: ReadonlyMap<string, ReactNode> }>(() => ({
  layers: new Map(),
}));

export function setOverlayLayer(layerId: string, content: ReactNode): void {
  useOverlayStore.setState(({ layers }) => ({ layers: new Map(layers).set(layerId, content) }));
}

export function removeOverlayLayer(layerId: string): void {
  useOverlayStore.setState(({ layers }) => ({
    layers: new Map([...layers].filter(([id]) => id !== layerId)),
  }));
}
