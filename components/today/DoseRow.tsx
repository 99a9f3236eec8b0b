import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { describeDoseStatus } from '@/lib/core/domain/doses/describeDoseStatus';
import { formatDoseDetail, isOpen } from '@/lib/core/domain/doses/dose';
import { formatMedicineLabel } from '@/lib/core/domain/medicines/medicine';
import type { TodayDose } from '@/lib/core/domain/today/todayDose';
import type { DisplayContext } from '@/lib/core/usecases/today/displayContext';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import { ActionFeedback } from './ActionFeedback';
import { formatDoseTime, formatLastTaken } from './doseText';
import { MedicineLine } from './MedicineLine';
import { RowContainer } from './RowContainer';
import { StatusLine } from './StatusLine';
import { SwipeActions } from './SwipeActions';
import type { DoseActionHandler } from './useDoseActions';

interface DoseRowProps {
  todayDose: TodayDose;
  display: DisplayContext;
  /** Take is the main action, because the dose is due and its group has no Take all. */
  isPrimary: boolean;
  onAction: DoseActionHandler;
}

export const DoseRow = memo(function DoseRow({
  todayDose,
  display,
  isPrimary,
  onAction,
}: DoseRowProps): ReactNode {
  const { context } = useRuntime();
  const { dose, medicine, state, lastTakenAt } = todayDose;
  const label = formatMedicineLabel({ name: medicine.name, strength: dose.strength });
  const time = formatDoseTime(dose.scheduledAt, display, context);
  const statusLine = state !== 'pending' && (
    <StatusLine state={state} text={describeDoseStatus(todayDose, context, display.timeZone)} />
  );

  function getButtonProps(actionType: Parameters<DoseActionHandler>[0]): ButtonProps {
    const action = translateText(`today.action.${actionType}`);
    return {
      label: action,
      accessibilityLabel: translateText('today.actionLabel', { action, medicine: label, time }),
      onPress: () => onAction(actionType, [todayDose]),
    };
  }

  if (!isOpen(state)) {
    const control = <Button variant="text" {...getButtonProps(todayDose.canUndo ? 'undo' : 'correct')} />;
    return (
      <RowContainer>
        <ActionFeedback rowId={dose.id}>
          <MedicineLine medicine={medicine} label={label} control={control}>
            {statusLine}
          </MedicineLine>
        </ActionFeedback>
      </RowContainer>
    );
  }

  const captions = [
    formatDoseDetail(dose),
    dose.predatesMedicine && translateText('doses.status.predatesMedicine'),
    lastTakenAt !== null && formatLastTaken(lastTakenAt, display, context),
  ];
  return (
    <RowContainer>
      <SwipeActions onSwipe={(actionType) => onAction(actionType, [todayDose])}>
        <MedicineLine medicine={medicine} label={label} captions={captions}>
          {dose.isUnconfirmedAfterRestore && (
            <AppText variant="caption" weight="medium" color="warning">
              {translateText('today.unconfirmedAfterRestore')}
            </AppText>
          )}
          {statusLine}
        </MedicineLine>
        <ActionFeedback rowId={dose.id}>
          <View style={styles.buttons}>
            <Button variant="secondary" style={styles.button} {...getButtonProps('skip')} />
            <Button
              variant="secondary"
              isDisabled={!todayDose.canSnooze}
              style={styles.button}
              {...getButtonProps('snooze')}
            />
            <Button
              variant={isPrimary ? 'primary' : 'tonal'}
              icon="checkmark"
              style={styles.takeButton}
              {...getButtonProps('take')}
            />
          </View>
        </ActionFeedback>
      </SwipeActions>
    </RowContainer>
  );
}, isEqual);

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // The three minimum widths fit one line of a 320 dp screen.
  button: { flexGrow: 1, minWidth: 86 },
  takeButton: { flexGrow: 4, minWidth: 94 },
});
