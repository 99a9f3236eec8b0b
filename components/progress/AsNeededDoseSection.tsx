import { type ReactNode, useState } from 'react';

import { AsNeededCorrectionDialog } from '@/components/doses/AsNeededCorrectionDialog';
import { DoseStateIcon } from '@/components/doses/DoseStateIcon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { NamedAsNeededDose } from '@/lib/core/domain/doses/asNeededDose';
import { formatMedicineLabel } from '@/lib/core/domain/medicines/medicine';
import { useFormatter } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';

export function AsNeededDoseSection({ doses }: { doses: NamedAsNeededDose[] }): ReactNode {
  const formatter = useFormatter();
  const [selection, setSelection] = useState<NamedAsNeededDose>();

  return (
    <Section title={translateText('progress.day.asNeeded')}>
      {doses.map(({ dose, medicineName }) => (
        <ListRow
          key={dose.id}
          leading={<DoseStateIcon state="taken" />}
          title={formatMedicineLabel({ name: medicineName, strength: dose.strength })}
          subtitle={[
            translateText('doses.status.taken', {
              time: formatter.formatInstantTime(dose.takenAt, dose.timeZone),
            }),
            dose.amount,
          ]
            .filter(Boolean)
            .join('\n')}
          onPress={() => setSelection({ dose, medicineName })}
        />
      ))}
      {selection && <AsNeededCorrectionDialog {...selection} onDismiss={() => setSelection(undefined)} />}
    </Section>
  );
}
