import { create } from 'zustand';

export const useDiskStore = create(() => ({ isFull: false }));

/** Throws SQLite's error while the dev panel simulates a full disk. */
export function assertDiskSpace(): void {
  if (useDiskStore.getState().isFull) throw new Error('database or disk is full');
}
