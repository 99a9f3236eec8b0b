import { create } from 'zustand';

export const DOUBLE_TAP_WINDOW_MS = 500;

export type BlockScope = 'guardedViews' | 'screen';

/** Counts the blocks of each scope that began within the double-tap window. */
const useBlockStore = create<Record<BlockScope, number>>(() => ({ guardedViews: 0, screen: 0 }));

function blockScope(scope: BlockScope): void {
  const addBlocks = (count: number): void =>
    useBlockStore.setState((blockCounts) => ({ [scope]: blockCounts[scope] + count }));
  addBlocks(1);
  setTimeout(() => addBlocks(-1), DOUBLE_TAP_WINDOW_MS);
}

/** Blocks every `TapGuardView` for the double-tap window. For a tap that puts other controls under the finger. */
export function blockTaps(): void {
  blockScope('guardedViews');
}

/** Blocks the whole screen for the double-tap window. For a tap that replaces the screen. */
export function blockScreenTaps(): void {
  blockScope('screen');
}

export function areTapsBlocked(): boolean {
  return useBlockStore.getState().guardedViews > 0;
}

export function useAreTapsBlocked(scope: BlockScope = 'guardedViews'): boolean {
  return useBlockStore((blockCounts) => blockCounts[scope] > 0);
}

interface TapPosition {
  left: number;
  top: number;
}

let lastTapPosition: TapPosition | null = null;
const usePositionStore = create<{ position: TapPosition | null }>(() => ({ position: null }));

export function recordTapPosition(position: TapPosition): void {
  lastTapPosition = position;
}

/** Blocks the area of the last tap for the double-tap window. Runs whenever a screen or dialog opens or closes. */
export function blockLastTapPosition(): void {
  const position = lastTapPosition;
  if (!position) return;
  lastTapPosition = null;
  usePositionStore.setState({ position });
  setTimeout(() => {
    if (usePositionStore.getState().position === position) usePositionStore.setState({ position: null });
  }, DOUBLE_TAP_WINDOW_MS);
}

export function useBlockedTapPosition(): TapPosition | null {
  return usePositionStore(({ position }) => position);
}
