import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { type Dose, formatDoseDetail } from '@/lib/core/domain/doses/dose';
import type { DoseCorrection } from '@/lib/core/domain/doses/transitionDose';
import { formatMedicineLabel } from '@/lib/core/domain/medicines/medicine';
import { formatRelativeInstant } from '@/lib/core/domain/text/formatRelativeInstant';
import { toLocalDate } from '@/lib/core/domain/time/wallTime';
import { correctDose } from '@/lib/core/usecases/doses/correctDose';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { useCommand } from '@/lib/hooks/useCommand';
import { translateText } from '@/lib/i18n';

import { TakenAtFields } from './TakenAtFields';
import { useTakenAtInput } from './useTakenAtInput';

interface DoseCorrectionDialogProps {
  /** A past or logged dose. */
  dose: Dose;
  medicineName: string;
  /** Also called after a save. */
  onDismiss: () => void;
}

export function DoseCorrectionDialog({
  dose,
  medicineName,
  onDismiss,
}: DoseCorrectionDialogProps): ReactNode {
  const { context } = useRuntime();
  const runCorrectDose = useCommand(correctDose);
  const [state, setState] = useState<DoseCorrection['state']>(dose.state === 'skipped' ? 'skipped' : 'taken');
  const takenAtInput = useTakenAtInput(dose.takenAt ?? dose.scheduledAt, dose.timeZone);
  const now = context.services.clock.getTime();
  const isMissedUnlessLogged = dose.deadlineAt <= now && !dose.predatesMedicine;
  const scheduledText = formatRelativeInstant(
    dose.scheduledAt,
    dose.timeZone,
    toLocalDate(now, dose.timeZone),
    context,
  );

  async function saveCorrection(): Promise<void> {
    const takenAt = state === 'taken' ? takenAtInput.validateInstant() : null;
    const correction = state === 'taken' ? takenAt !== null && { state, takenAt } : { state };
    if (!correction) return;
    // Saving an unchanged dose would replace its source with "logged later".
    const isUnchanged = state === dose.state && takenAt === dose.takenAt;
    if (isUnchanged || (await runCorrectDose(dose.id, correction)).isSuccess) onDismiss();
  }

  return (
    <Dialog
      title={formatMedicineLabel({ name: medicineName, strength: dose.strength })}
      onDismiss={onDismiss}
    >
      <AppText color="textSecondary">
        {[scheduledText, formatDoseDetail(dose)].filter(Boolean).join(' · ')}
      </AppText>
      <SegmentedControl
        label={translateText('doses.correction.state')}
        options={[
          { value: 'taken', label: translateText('doses.state.taken') },
          { value: 'skipped', label: translateText('doses.state.skipped') },
          {
            value: 'pending',
            label: translateText(isMissedUnlessLogged ? 'doses.state.missed' : 'doses.state.unlogged'),
          },
        ]}
        value={state}
        onChange={setState}
      />
      {state === 'taken' && <TakenAtFields input={takenAtInput} />}
      <Button label={translateText('common.save')} onPress={saveCorrection} />
    </Dialog>
  );
}
