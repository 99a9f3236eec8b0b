import { create } from 'zustand';

export const DOUBLE_TAP_WINDOW_MS = 500;

/** Counts the `blockTaps` calls within the double-tap window. */
const useBlockStore = create(() => ({ blockCount: 0 }));

/** Blocks every `TapGuardView` for the double-tap window. For a tap that puts other controls under the finger. */
export function blockTaps(): void {
  const addBlocks = (count: number): void =>
    useBlockStore.setState(({ blockCount }) => ({ blockCount: blockCount + count }));
  addBlocks(1);
  setTimeout(() => addBlocks(-1), DOUBLE_TAP_WINDOW_MS);
}

export function areTapsBlocked(): boolean {
  return useBlockStore.getState().blockCount > 0;
}

export function useAreTapsBlocked(): boolean {
  return useBlockStore(({ blockCount }) => blockCount > 0);
}
