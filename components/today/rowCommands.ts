/** Each command commits first, so a row never shows a result that was not saved. */
import { AccessibilityInfo } from 'react-native';

import type { UseCaseContext } from '@/lib/core/usecases/context';
import { applyInAppAction } from '@/lib/core/usecases/doses/applyDoseAction';
import { logAsNeededDose, removeAsNeededDose } from '@/lib/core/usecases/doses/logAsNeededDose';

import { freezeLayout, isRowLocked, type RowActionType } from './doubleTapGuard';

function acknowledgeAction(context: UseCaseContext, actionType: RowActionType, rowIds: string[]): void {
  freezeLayout({ actionType, rowIds });
  context.services.hapticFeedback.playEffect(actionType === 'take' ? 'success' : 'selection');
  AccessibilityInfo.announceForAccessibility(context.translateText(`today.feedback.${actionType}`));
}

export function applyRowAction(context: UseCaseContext, actionType: RowActionType, doseIds: string[]): void {
  const changedDoseIds = applyInAppAction(context, actionType, doseIds);
  if (changedDoseIds.length > 0) acknowledgeAction(context, actionType, changedDoseIds);
}

export function takeAsNeededDose(context: UseCaseContext, medicineId: string): void {
  if (isRowLocked(medicineId)) return;
  logAsNeededDose(context, medicineId);
  acknowledgeAction(context, 'take', [medicineId]);
}

export function undoAsNeededDose(context: UseCaseContext, medicineId: string, doseId: string): void {
  if (isRowLocked(medicineId)) return;
  removeAsNeededDose(context, doseId);
  acknowledgeAction(context, 'undo', [medicineId]);
}
