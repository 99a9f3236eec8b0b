import { useEffect } from 'react';
import { create } from 'zustand';

export const useUnsavedChangesStore = create<{ dirtyFormCount: number }>(() => ({ dirtyFormCount: 0 }));

function addDirtyForms(count: number): void {
  useUnsavedChangesStore.setState(({ dirtyFormCount }) => ({ dirtyFormCount: dirtyFormCount + count }));
}

/** Registers input that closing the screen would lose. A screen's own form calls `useFormExit` instead. */
export function useUnsavedChanges(isDirty: boolean): void {
  useEffect(() => {
    if (!isDirty) return;
    addDirtyForms(1);
    return () => addDirtyForms(-1);
  }, [isDirty]);
}

export function useHasUnsavedChanges(): boolean {
  return useUnsavedChangesStore(({ dirtyFormCount }) => dirtyFormCount > 0);
}
