import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { formatMedicineLabel } from '@/lib/core/domain/medicines/medicine';
import type { DisplayContext } from '@/lib/core/usecases/today/displayContext';
import type { AsNeededMedicine } from '@/lib/core/usecases/today/readToday';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';

import { ActionFeedback } from './ActionFeedback';
import { formatLastTaken } from './doseText';
import { MedicineLine } from './MedicineLine';
import { takeAsNeededDose, undoAsNeededDose } from './rowCommands';
import { RowContainer } from './RowContainer';
import { useRowCommand } from './useRowCommand';

export const AsNeededRow = memo(function AsNeededRow({
  medicine,
  amount,
  lastTakenAt,
  undoableDoseId,
  display,
}: AsNeededMedicine & { display: DisplayContext }): ReactNode {
  const { context } = useRuntime();
  const runTake = useRowCommand(takeAsNeededDose);
  const runUndo = useRowCommand(undoAsNeededDose);
  const label = formatMedicineLabel(medicine);
  const lastTakenText =
    lastTakenAt === null
      ? translateText('today.asNeeded.neverTaken')
      : formatLastTaken(lastTakenAt, display, context);

  function getButtonLabels(actionType: 'take' | 'undo'): Pick<ButtonProps, 'label' | 'accessibilityLabel'> {
    const action = translateText(`today.action.${actionType}`);
    const time = translateText('today.asNeeded.inline');
    return {
      label: action,
      accessibilityLabel: translateText('today.actionLabel', { action, medicine: label, time }),
    };
  }

  const undoButton = undoableDoseId !== null && (
    <Button
      variant="text"
      onPress={() => runUndo(medicine.id, undoableDoseId)}
      {...getButtonLabels('undo')}
    />
  );
  return (
    <RowContainer>
      <MedicineLine
        medicine={medicine}
        label={label}
        captions={[amount, lastTakenText]}
        control={undoButton}
      />
      <ActionFeedback rowId={medicine.id}>
        <Button
          variant="tonal"
          icon="checkmark"
          onPress={() => runTake(medicine.id)}
          {...getButtonLabels('take')}
        />
      </ActionFeedback>
    </RowContainer>
  );
}, isEqual);
