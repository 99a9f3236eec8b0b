import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';

import { AsNeededCorrectionDialog } from '@/components/doses/AsNeededCorrectionDialog';
import { DoseCorrectionDialog } from '@/components/doses/DoseCorrectionDialog';
import { listContentStyle } from '@/components/ui/ScreenContainer';
import type { Medicine } from '@/lib/core/domain/medicines/medicine';
import { findHistoryPage, type HistoryEntry } from '@/lib/core/usecases/medicines/readDoseHistory';
import { useRuntime } from '@/lib/hooks/useAppContext';

import { HistoryPageRows } from './HistoryPageRows';

/** In viewport heights. */
const PRELOAD_DISTANCE = 3;

export function DoseHistory({ medicine, header }: { medicine: Medicine; header: ReactElement }): ReactNode {
  const { context } = useRuntime();
  const [pages, setPages] = useState(() => [findHistoryPage(context, medicine.id, null)]);
  const [correctedEntry, setCorrectedEntry] = useState<HistoryEntry | null>(null);
  const dialogProps = { medicineName: medicine.name, onDismiss: (): void => setCorrectedEntry(null) };

  function appendPage(): void {
    const endAt = pages[pages.length - 1]?.startAt ?? null;
    if (endAt !== null) setPages([...pages, findHistoryPage(context, medicine.id, endAt)]);
  }

  return (
    <>
      <FlashList
        data={pages}
        keyExtractor={({ endAt }) => String(endAt)}
        renderItem={({ item }) => (
          <HistoryPageRows medicineId={medicine.id} page={item} onCorrect={setCorrectedEntry} />
        )}
        onEndReached={appendPage}
        onEndReachedThreshold={PRELOAD_DISTANCE}
        // By default the list scrolls to keep its first row in place when a banner appears in the header.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listContentStyle}
        ListHeaderComponent={header}
      />
      {correctedEntry?.kind === 'scheduled' && (
        <DoseCorrectionDialog dose={correctedEntry.dose} {...dialogProps} />
      )}
      {correctedEntry?.kind === 'asNeeded' && (
        <AsNeededCorrectionDialog dose={correctedEntry.dose} {...dialogProps} />
      )}
    </>
  );
}
