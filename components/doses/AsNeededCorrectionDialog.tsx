import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { AsNeededDose } from '@/lib/core/domain/doses/asNeededDose';
import { formatMedicineLabel } from '@/lib/core/domain/medicines/medicine';
import { correctAsNeededDose } from '@/lib/core/usecases/doses/correctDose';
import { removeAsNeededDose } from '@/lib/core/usecases/doses/logAsNeededDose';
import { requestConfirmation } from '@/lib/hooks/prompts';
import { useCommand } from '@/lib/hooks/useCommand';
import { translateText } from '@/lib/i18n';

import { TakenAtFields } from './TakenAtFields';
import { useTakenAtInput } from './useTakenAtInput';

interface AsNeededCorrectionDialogProps {
  dose: AsNeededDose;
  medicineName: string;
  /** Also called after a save or removal. */
  onDismiss: () => void;
}

export function AsNeededCorrectionDialog({
  dose,
  medicineName,
  onDismiss,
}: AsNeededCorrectionDialogProps): ReactNode {
  const runCorrectDose = useCommand(correctAsNeededDose);
  const runRemoveDose = useCommand(removeAsNeededDose);
  const takenAtInput = useTakenAtInput(dose.takenAt, dose.timeZone);

  async function saveCorrection(): Promise<void> {
    const takenAt = takenAtInput.validateInstant();
    if (takenAt !== null && (await runCorrectDose(dose.id, takenAt)).isSuccess) onDismiss();
  }

  async function removeDose(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translateText('doses.correction.removeTitle'),
      message: translateText('doses.correction.removeMessage'),
      confirmLabel: translateText('doses.correction.remove'),
      isDestructive: true,
    });
    if (isConfirmed && (await runRemoveDose(dose.id)).isSuccess) onDismiss();
  }

  return (
    <Dialog
      title={formatMedicineLabel({ name: medicineName, strength: dose.strength })}
      onDismiss={onDismiss}
    >
      <AppText color="textSecondary">
        {[translateText('doses.status.takenAsNeeded'), dose.amount].filter(Boolean).join(' · ')}
      </AppText>
      <TakenAtFields input={takenAtInput} />
      <Button label={translateText('common.save')} onPress={saveCorrection} />
      <Button variant="destructive" label={translateText('doses.correction.remove')} onPress={removeDose} />
    </Dialog>
  );
}
