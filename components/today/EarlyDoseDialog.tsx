import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { groupBy } from '@/lib/core/domain/groupBy';
import type { EarlyDose } from '@/lib/core/usecases/today/findEarlyDoses';
import { useFormatter, useServices } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';

export interface EarlyAction {
  actionType: 'take' | 'skip';
  doseIds: string[];
  scheduledAt: number;
  /** The doses among `doseIds` that need the confirmation. */
  earlyDoses: EarlyDose[];
}

interface EarlyDoseDialogProps {
  action: EarlyAction;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function EarlyDoseDialog({
  action: { actionType, doseIds, scheduledAt, earlyDoses },
  onConfirm,
  onDismiss,
}: EarlyDoseDialogProps): ReactNode {
  const formatter = useFormatter();
  const { clock } = useServices();
  const formatTime = (instant: number): string => formatter.formatInstantTime(instant, clock.getTimeZone());

  const logSentences = [...groupBy(earlyDoses, ({ lastLoggedAt }) => formatTime(lastLoggedAt))].map(
    ([time, doses]) =>
      translateText('today.earlyDose.logged', {
        medicines: doses.map(({ medicine }) => medicine.name).join(', '),
        time,
      }),
  );
  const question = translateText(`today.earlyDose.question.${actionType}`, {
    time: formatTime(scheduledAt),
    count: doseIds.length,
  });

  return (
    <Dialog title={translateText('today.earlyDose.title')} onDismiss={onDismiss}>
      <AppText>{[...logSentences, question].join(' ')}</AppText>
      <Button label={translateText(`today.earlyDose.confirm.${actionType}`)} onPress={onConfirm} />
      <Button variant="text" label={translateText('common.cancel')} onPress={onDismiss} />
    </Dialog>
  );
}
