import { type ReactNode, useDeferredValue, useState } from 'react';

import { PeriodSelector } from '@/components/ui/PeriodSelector';
import type { PeriodDays } from '@/lib/core/domain/time/period';
import { readPeriodAdherence } from '@/lib/core/usecases/progress/readPeriodAdherence';
import { useReadModel } from '@/lib/hooks/useReadModel';

import { AdherenceChart } from './AdherenceChart';
import { AdherenceFigures } from './AdherenceFigures';
import { BreakdownSections } from './BreakdownSections';
import { PeriodFacts } from './PeriodFacts';

/** Everything that depends on the period. `children` go above the breakdown, and do not render when it changes. */
export function PeriodOverview({ children }: { children: ReactNode }): ReactNode {
  const [periodDays, setPeriodDays] = useState<PeriodDays>(30);
  const adherence = useReadModel(readPeriodAdherence, periodDays);
  // The breakdown is off screen while the selector is on screen, so it renders after the first paint.
  const deferredAdherence = useDeferredValue<typeof adherence | null>(adherence, null);

  return (
    <>
      <PeriodSelector value={periodDays} onChange={setPeriodDays} />
      <AdherenceFigures medicineId={null} adherence={adherence} />
      <AdherenceChart series={adherence.series} />
      <PeriodFacts adherence={adherence} />
      {children}
      {deferredAdherence && <BreakdownSections adherence={deferredAdherence} />}
    </>
  );
}
