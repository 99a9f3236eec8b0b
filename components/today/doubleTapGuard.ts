/** Keeps the second tap of a double tap from reaching Undo or another dose. */
import { useState } from 'react';
import { create } from 'zustand';

import type { DoseActionType } from '@/lib/core/domain/doses/doseAction';
import { DOUBLE_TAP_WINDOW_MS } from '@/lib/hooks/tapGuardContext';

export type RowActionType = DoseActionType | 'undo';

interface RowAction {
  actionType: RowActionType;
  /** Dose ids, or the medicine id of an as-needed row. */
  rowIds: string[];
}

interface GuardState {
  recentActions: RowAction[];
}

const useGuardStore = create<GuardState>(() => ({ recentActions: [] }));
let unfreezeTimer: ReturnType<typeof setTimeout> | undefined;
let allRowsLockCount = 0;

function findRecentAction({ recentActions }: GuardState, rowId: string): RowActionType | undefined {
  return recentActions.find(({ rowIds }) => rowIds.includes(rowId))?.actionType;
}

/** Until the double-tap window ends, no row moves and the rows of `action` ignore taps. Other rows stay usable. */
export function freezeLayout(action: RowAction): void {
  useGuardStore.setState(({ recentActions }) => ({ recentActions: [...recentActions, action] }));
  clearTimeout(unfreezeTimer);
  unfreezeTimer = setTimeout(() => useGuardStore.setState({ recentActions: [] }), DOUBLE_TAP_WINDOW_MS);
}

/** Every row ignores actions for the double-tap window. */
export function lockAllRows(): void {
  allRowsLockCount += 1;
  setTimeout(() => (allRowsLockCount -= 1), DOUBLE_TAP_WINDOW_MS);
}

export function isRowLocked(rowId: string): boolean {
  return allRowsLockCount > 0 || findRecentAction(useGuardStore.getState(), rowId) !== undefined;
}

export function useRecentAction(rowId: string): RowActionType | undefined {
  return useGuardStore((state) => findRecentAction(state, rowId));
}

export function useIsLayoutFrozen(): boolean {
  return useGuardStore(({ recentActions }) => recentActions.length > 0);
}

/** Returns `value`, or while the layout is frozen, the value from before the freeze. */
export function useFrozenValue<Value>(value: Value): Value {
  const isFrozen = useIsLayoutFrozen();
  const [frozenValue, setFrozenValue] = useState(value);
  if (!isFrozen && frozenValue !== value) setFrozenValue(value);
  return isFrozen ? frozenValue : value;
}
