import { type ReactNode, useState } from 'react';

import { DoseCorrectionDialog } from '@/components/doses/DoseCorrectionDialog';
import { DoseHistoryRow } from '@/components/doses/DoseHistoryRow';
import { Section } from '@/components/ui/Section';
import { formatDoseDetail } from '@/lib/core/domain/doses/dose';
import { groupBy } from '@/lib/core/domain/groupBy';
import { formatMedicineLabel } from '@/lib/core/domain/medicines/medicine';
import type { NamedDoseRecord } from '@/lib/core/usecases/progress/readDayDoses';
import { useFormatter } from '@/lib/hooks/useAppContext';

/** One section per time of day. A row opens the correction dialog. */
export function ScheduledDoseSections({ records }: { records: NamedDoseRecord[] }): ReactNode {
  const formatter = useFormatter();
  const [selection, setSelection] = useState<NamedDoseRecord>();
  const recordsByTime = groupBy(records, ({ dose }) =>
    formatter.formatInstantTime(dose.scheduledAt, dose.timeZone),
  );

  return (
    <>
      {[...recordsByTime].map(([timeText, timeRecords]) => (
        <Section key={timeText} title={timeText}>
          {timeRecords.map((record) => (
            <DoseHistoryRow
              key={record.dose.id}
              record={record}
              title={formatMedicineLabel({ name: record.medicineName, strength: record.dose.strength })}
              detail={formatDoseDetail(record.dose)}
              onCorrect={() => setSelection(record)}
            />
          ))}
        </Section>
      ))}
      {selection && (
        <DoseCorrectionDialog
          dose={selection.dose}
          medicineName={selection.medicineName}
          onDismiss={() => setSelection(undefined)}
        />
      )}
    </>
  );
}
