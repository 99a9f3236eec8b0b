import { selectMedicines } from '@/lib/core/db/medicines';
import { selectShareProfile } from '@/lib/core/db/shareProfiles';
import { formatMedicineLabel } from '@/lib/core/domain/medicines/medicine';
import type { ShareProfileDraft } from '@/lib/core/domain/sharing/shareProfile';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readVitalTypes } from '@/lib/core/usecases/vitals/vitalTypes';

import { describeLastUpdate } from './updateText';

export interface ShareableItem {
  id: string;
  title: string;
  subtitle: string | null;
}

export interface ShareProfileEditor {
  draft: ShareProfileDraft;
  medicines: ShareableItem[];
  vitals: ShareableItem[];
}

export interface ShareProfileDetail extends ShareProfileEditor {
  sharedItems: ShareableItem[];
  lastUpdateText: string;
  /** Null once the user has confirmed it. */
  unconfirmedPasscode: string | null;
}

function createEditor(context: UseCaseContext, draft: ShareProfileDraft): ShareProfileEditor {
  const { database, translateText } = context;
  return {
    draft,
    medicines: selectMedicines(database)
      .map(({ medicine }) => ({
        id: medicine.id,
        title: formatMedicineLabel(medicine),
        subtitle:
          medicine.status === 'active' ? null : translateText(`sharing.itemStatus.${medicine.status}`),
      }))
      .sort((first, second) => first.title.localeCompare(second.title)),
    // A selected vital stays listed while it is disabled, because its readings are still shared.
    vitals: readVitalTypes(context)
      .filter(({ type }) => type.isEnabled || draft.vitalTypeIds.includes(type.id))
      .map(({ type, vital }) => ({
        id: type.id,
        title: vital.name,
        subtitle: type.isEnabled ? null : translateText('sharing.itemStatus.disabled'),
      })),
  };
}

export function createShareProfileEditor(context: UseCaseContext): ShareProfileEditor {
  return createEditor(context, {
    id: context.services.crypto.randomUUID(),
    followerLabel: '',
    patientName: '',
    medicineIds: [],
    vitalTypeIds: [],
    periodDays: 30,
  });
}

export function readShareProfile(context: UseCaseContext, profileId: string): ShareProfileDetail | null {
  const profile = selectShareProfile(context.database, profileId);
  if (!profile) return null;

  const { passcode, isPasscodeConfirmed, lastSentAt, ...draft } = profile;
  const editor = createEditor(context, draft);
  return {
    ...editor,
    sharedItems: [
      ...editor.medicines.filter(({ id }) => draft.medicineIds.includes(id)),
      ...editor.vitals.filter(({ id }) => draft.vitalTypeIds.includes(id)),
    ],
    lastUpdateText: describeLastUpdate(context, lastSentAt),
    unconfirmedPasscode: isPasscodeConfirmed ? null : passcode,
  };
}
