import { type ReactElement, type ReactNode, useState } from 'react';

import { AsNeededCorrectionDialog } from '@/components/doses/AsNeededCorrectionDialog';
import { DoseCorrectionDialog } from '@/components/doses/DoseCorrectionDialog';
import { DoseHistoryRow } from '@/components/doses/DoseHistoryRow';
import { DoseStateIcon } from '@/components/doses/DoseStateIcon';
import { ListRow } from '@/components/ui/ListRow';
import { createSection, SectionedList } from '@/components/ui/SectionedList';
import type { NamedAsNeededDose } from '@/lib/core/domain/doses/asNeededDose';
import { formatDoseDetail } from '@/lib/core/domain/doses/dose';
import { groupBy } from '@/lib/core/domain/groupBy';
import { formatMedicineLabel } from '@/lib/core/domain/medicines/medicine';
import type { DayDoses, NamedDoseRecord } from '@/lib/core/usecases/progress/readDayDoses';
import { useFormatter } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';

type Entry = NamedDoseRecord | NamedAsNeededDose;

function EntryRow({ entry, onCorrect }: { entry: Entry; onCorrect: () => void }): ReactNode {
  const formatter = useFormatter();
  const title = formatMedicineLabel({ name: entry.medicineName, strength: entry.dose.strength });
  if ('state' in entry) {
    return (
      <DoseHistoryRow
        record={entry}
        title={title}
        detail={formatDoseDetail(entry.dose)}
        onCorrect={onCorrect}
      />
    );
  }
  const { takenAt, timeZone, amount } = entry.dose;
  const status = translateText('doses.status.taken', {
    time: formatter.formatInstantTime(takenAt, timeZone),
  });
  return (
    <ListRow
      leading={<DoseStateIcon state="taken" />}
      title={title}
      subtitle={amount ? `${status}\n${amount}` : status}
      onPress={onCorrect}
    />
  );
}

function CorrectionDialog({ entry, onDismiss }: { entry: Entry; onDismiss: () => void }): ReactNode {
  const dialogProps = { medicineName: entry.medicineName, onDismiss };
  return 'state' in entry ? (
    <DoseCorrectionDialog dose={entry.dose} {...dialogProps} />
  ) : (
    <AsNeededCorrectionDialog dose={entry.dose} {...dialogProps} />
  );
}

/** One section per time of day, then the as-needed doses. A row opens the correction dialog. */
export function DayDoseList({ day, header }: { day: DayDoses; header: ReactElement }): ReactNode {
  const formatter = useFormatter();
  const [selectedEntry, setSelectedEntry] = useState<Entry>();
  const recordsByTime = groupBy(day.records, ({ dose }) =>
    formatter.formatInstantTime(dose.scheduledAt, dose.timeZone),
  );

  return (
    <>
      <SectionedList<Entry>
        items={[
          ...[...recordsByTime].flatMap(([timeText, records]) => createSection(timeText, records)),
          ...createSection(translateText('progress.day.asNeeded'), day.asNeededDoses),
        ]}
        getRowKey={({ dose }) => dose.id}
        renderRow={(entry) => <EntryRow entry={entry} onCorrect={() => setSelectedEntry(entry)} />}
        header={header}
      />
      {selectedEntry && (
        <CorrectionDialog entry={selectedEntry} onDismiss={() => setSelectedEntry(undefined)} />
      )}
    </>
  );
}
