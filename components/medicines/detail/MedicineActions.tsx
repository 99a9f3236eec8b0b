import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { changeMedicineStatus } from '@/lib/core/usecases/medicines/changeMedicineStatus';
import { deleteMedicine } from '@/lib/core/usecases/medicines/deleteMedicine';
import type { MedicineDetail } from '@/lib/core/usecases/medicines/readMedicineDetail';
import { requestChoice, requestConfirmation } from '@/lib/hooks/prompts';
import { useCommand } from '@/lib/hooks/useCommand';
import { translateText } from '@/lib/i18n';

interface MedicineActionsProps {
  detail: MedicineDetail;
  /** Called after the medicine was archived or deleted. */
  onRemoved: () => void;
}

function requestRemovalKind(name: string): Promise<'archive' | 'delete' | null> {
  return requestChoice({
    title: translateText('medicines.removal.title', { name }),
    message: translateText('medicines.removal.message'),
    choices: [
      { value: 'archive', label: translateText('medicines.removal.archive') },
      { value: 'delete', label: translateText('medicines.removal.delete'), variant: 'destructive' },
    ],
  });
}

function confirmDeletion(name: string): Promise<boolean> {
  return requestConfirmation({
    title: translateText('medicines.removal.confirmTitle', { name }),
    message: translateText('medicines.removal.confirmMessage'),
    confirmLabel: translateText('medicines.removal.confirm'),
    isDestructive: true,
  });
}

export function MedicineActions({ detail, onRemoved }: MedicineActionsProps): ReactNode {
  const { id, name } = detail.medicine;
  const runChangeStatus = useCommand(changeMedicineStatus);
  const runDeleteMedicine = useCommand(deleteMedicine);

  async function pauseMedicine(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translateText('medicines.pause.title', { name }),
      message: translateText('medicines.pause.message'),
      confirmLabel: translateText('medicines.pause.confirm'),
    });
    if (isConfirmed) await runChangeStatus(id, 'paused');
  }

  async function removeMedicine(): Promise<void> {
    const removalKind = detail.status === 'archived' ? 'delete' : await requestRemovalKind(name);
    if (removalKind === null || (removalKind === 'delete' && !(await confirmDeletion(name)))) return;
    const result = await (removalKind === 'archive'
      ? runChangeStatus(id, 'archived')
      : runDeleteMedicine(id));
    if (result.isSuccess) onRemoved();
  }

  return (
    <WrappingRow>
      {detail.status === 'active' && (
        <Button variant="secondary" label={translateText('medicines.pause.action')} onPress={pauseMedicine} />
      )}
      <Button variant="secondary" label={translateText('common.delete')} onPress={removeMedicine} />
    </WrappingRow>
  );
}
