import { type ReactNode, useCallback, useState } from 'react';

import { DoseCorrectionDialog } from '@/components/doses/DoseCorrectionDialog';
import type { TodayDose } from '@/lib/core/domain/today/todayDose';
import { findEarlyDoses } from '@/lib/core/usecases/today/findEarlyDoses';
import { useRuntime } from '@/lib/hooks/useAppContext';

import { isRowLocked, type RowActionType } from './doubleTapGuard';
import { type EarlyAction, EarlyDoseDialog } from './EarlyDoseDialog';
import { applyRowAction } from './rowCommands';
import { useRowCommand } from './useRowCommand';

export type DoseActionHandler = (actionType: RowActionType | 'correct', doses: TodayDose[]) => void;

/** Returns a stable handler for the buttons of every dose row, and the dialog that it opens. */
export function useDoseActions(): { handleAction: DoseActionHandler; dialog: ReactNode } {
  const { context } = useRuntime();
  const runRowAction = useRowCommand(applyRowAction);
  const [earlyAction, setEarlyAction] = useState<EarlyAction>();
  const [correctedDose, setCorrectedDose] = useState<TodayDose>();

  const handleAction = useCallback<DoseActionHandler>(
    (actionType, doses) => {
      const targets = doses.filter(({ dose }) => !isRowLocked(dose.id));
      const [firstTarget] = targets;
      if (!firstTarget) return;
      if (actionType === 'correct') return setCorrectedDose(firstTarget);

      const doseIds = targets.map(({ dose }) => dose.id);
      if (firstTarget.isEarly && (actionType === 'take' || actionType === 'skip')) {
        const earlyDoses = findEarlyDoses(context, doseIds);
        if (earlyDoses.length > 0) {
          return setEarlyAction({
            actionType,
            doseIds,
            scheduledAt: firstTarget.dose.scheduledAt,
            earlyDoses,
          });
        }
      }
      runRowAction(actionType, doseIds);
    },
    [context, runRowAction],
  );

  function closeDialog(): void {
    setEarlyAction(undefined);
    setCorrectedDose(undefined);
  }

  const dialog = (
    <>
      {earlyAction && (
        <EarlyDoseDialog
          action={earlyAction}
          onConfirm={() => {
            closeDialog();
            runRowAction(earlyAction.actionType, earlyAction.doseIds);
          }}
          onDismiss={closeDialog}
        />
      )}
      {correctedDose && (
        <DoseCorrectionDialog
          dose={correctedDose.dose}
          medicineName={correctedDose.medicine.name}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
  return { handleAction, dialog };
}
