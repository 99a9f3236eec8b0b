import { formatMedicineLabel, type Medicine } from '@/lib/core/domain/medicines/medicine';
import type { MedicineDraft } from '@/lib/core/domain/medicines/medicineDraft';
import type { ConflictResolution, IntervalConflict } from '@/lib/core/domain/schedules/intervalConflicts';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { changeMedicineStatus } from '@/lib/core/usecases/medicines/changeMedicineStatus';
import type { MedicineChangeResult } from '@/lib/core/usecases/medicines/commitMedicineChange';
import { describeConflict } from '@/lib/core/usecases/medicines/describeMedicineChange';
import {
  findDuplicateMedicine,
  type MedicineLabel,
} from '@/lib/core/usecases/medicines/findDuplicateMedicine';
import type { MedicineEditor } from '@/lib/core/usecases/medicines/readMedicineEditor';
import { saveMedicine } from '@/lib/core/usecases/medicines/saveMedicine';
import { requestChoice, showMessage } from '@/lib/hooks/prompts';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { type CommandResult, useCommand } from '@/lib/hooks/useCommand';
import { translateText } from '@/lib/i18n';

import { describeLimit } from './describeLimit';

async function confirmIfDuplicate(
  context: UseCaseContext,
  medicineId: string | null,
  label: MedicineLabel,
): Promise<boolean> {
  const duplicate = findDuplicateMedicine(context, medicineId, label);
  if (!duplicate) return true;
  const choice = await requestChoice({
    title: translateText('medicines.duplicate.title', { label: formatMedicineLabel(duplicate) }),
    message: translateText('medicines.duplicate.message'),
    choices: [
      { value: 'confirm', label: translateText('medicines.duplicate.confirm'), variant: 'secondary' },
    ],
    cancelLabel: translateText('medicines.duplicate.cancel'),
  });
  return choice !== null;
}

function requestConflictResolution(
  context: UseCaseContext,
  conflicts: IntervalConflict[],
): Promise<ConflictResolution | null> {
  const descriptions = conflicts.map((conflict) => describeConflict(context, conflict));
  const hasNeighbor = conflicts.some(({ neighbor }) => neighbor !== null);
  return requestChoice({
    title: translateText(hasNeighbor ? 'medicines.conflict.title' : 'medicines.conflict.midnightTitle'),
    message: [...descriptions, translateText('medicines.conflict.question')].join('\n\n'),
    // Neither choice is emphasized, because that would be advice.
    choices: (['keepDose', 'excludeDose'] as const).map((value) => ({
      value,
      label: translateText(`medicines.conflict.${value}`),
      variant: 'secondary',
    })),
  });
}

async function commitWithPrompts(
  context: UseCaseContext,
  runChange: (resolution?: ConflictResolution) => Promise<CommandResult<MedicineChangeResult>>,
  resolution?: ConflictResolution,
): Promise<string | null> {
  const result = await runChange(resolution);
  if (!result.isSuccess) return null;
  if (result.value.status === 'saved') return result.value.medicineId;
  if (result.value.status === 'limitExceeded') {
    await showMessage(describeLimit(result.value.limit));
    return null;
  }
  const chosenResolution = await requestConflictResolution(context, result.value.conflicts);
  return chosenResolution && commitWithPrompts(context, runChange, chosenResolution);
}

interface MedicineChange {
  /** Resolves with the medicine's id, or null when nothing was saved. */
  saveDraft: (editor: MedicineEditor, draft: MedicineDraft) => Promise<string | null>;
  /** Resumes a paused medicine or restores an archived one. */
  activateMedicine: (medicine: Medicine) => Promise<void>;
}

/** The changes that can create doses. Each asks first about a duplicate medicine or two close doses. */
export function useMedicineChange(): MedicineChange {
  const { context } = useRuntime();
  const runSaveMedicine = useCommand(saveMedicine);
  const runChangeStatus = useCommand(changeMedicineStatus);

  return {
    async saveDraft({ medicineId, status }, draft) {
      if (status === 'active' && !(await confirmIfDuplicate(context, medicineId, draft))) return null;
      return commitWithPrompts(context, (resolution) => runSaveMedicine(medicineId, draft, resolution));
    },
    async activateMedicine(medicine) {
      if (!(await confirmIfDuplicate(context, medicine.id, medicine))) return;
      await commitWithPrompts(context, (resolution) => runChangeStatus(medicine.id, 'active', resolution));
    },
  };
}
