import type { ReactNode } from 'react';

import { DoseHistoryRow } from '@/components/doses/DoseHistoryRow';
import { DoseStateIcon } from '@/components/doses/DoseStateIcon';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import {
  type HistoryEntry,
  type HistoryPage,
  readHistoryEntries,
} from '@/lib/core/usecases/medicines/readDoseHistory';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';

interface HistoryPageRowsProps {
  medicineId: string;
  page: HistoryPage;
  onCorrect: (entry: HistoryEntry) => void;
}

/** Reads its own doses, so a commit or clock tick reads only the pages near the viewport. */
export function HistoryPageRows({
  medicineId,
  page: { startAt, endAt },
  onCorrect,
}: HistoryPageRowsProps): ReactNode {
  const entries = useReadModel(readHistoryEntries, medicineId, startAt, endAt);
  if (entries.length === 0 && startAt === null && endAt === null)
    return <AppText color="textSecondary">{translateText('medicines.detail.noHistory')}</AppText>;

  // Index keys let a recycled page reuse its rows.
  return entries.map((entry, entryIndex) =>
    entry.kind === 'scheduled' ? (
      <DoseHistoryRow
        key={entryIndex}
        record={entry}
        title={entry.title}
        detail={entry.detail}
        onCorrect={() => onCorrect(entry)}
      />
    ) : (
      <ListRow
        key={entryIndex}
        leading={<DoseStateIcon state="taken" />}
        title={entry.title}
        subtitle={[translateText('doses.status.takenAsNeeded'), entry.detail].filter(Boolean).join('\n')}
        onPress={() => onCorrect(entry)}
      />
    ),
  );
}
