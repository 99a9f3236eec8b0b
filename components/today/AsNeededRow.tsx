import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { formatMedicineLabel } from '@/lib/core/domain/medicines/medicine';
import type { DisplayContext } from '@/lib/core/usecases/today/displayContext';
import type { AsNeededMedicine } from '@/lib/core/usecases/today/readToday';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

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

  return (
    <RowContainer>
      <MedicineLine medicine={medicine} label={label} captions={[amount, lastTakenText]} />
      <ActionFeedback rowId={medicine.id}>
        <View style={styles.buttons}>
          {undoableDoseId !== null && (
            <Button
              variant="text"
              onPress={() => runUndo(medicine.id, undoableDoseId)}
              {...getButtonLabels('undo')}
            />
          )}
          <Button
            // The action color would make it look like a dose that is due.
            variant="secondary"
            icon="checkmark"
            style={styles.takeButton}
            onPress={() => runTake(medicine.id)}
            {...getButtonLabels('take')}
          />
        </View>
      </ActionFeedback>
    </RowContainer>
  );
}, isEqual);

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  takeButton: { minWidth: '42%', marginLeft: 'auto' },
});
