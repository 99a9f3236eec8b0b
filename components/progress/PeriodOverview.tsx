import { type ReactNode, useDeferredValue, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { PeriodSelector } from '@/components/ui/PeriodSelector';
import { getCountedDoseCount } from '@/lib/core/domain/adherence/adherence';
import type { PeriodDays } from '@/lib/core/domain/time/period';
import { readAdherenceSummary } from '@/lib/core/usecases/progress/readAdherenceSummary';
import { type PeriodDetails, readPeriodDetails } from '@/lib/core/usecases/progress/readPeriodDetails';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';

import { AdherenceChart } from './AdherenceChart';
import { AdherenceFigures } from './AdherenceFigures';
import { BreakdownSections } from './BreakdownSections';
import { PeriodFacts } from './PeriodFacts';

interface PeriodOverviewProps {
  /** Shown above the breakdown. It does not render again when the period changes. */
  children: ReactNode;
}

/** Reads its slower queries after the figures have painted, and renders the off-screen breakdown last. */
function DeferredDetails({
  periodDays,
  children,
}: PeriodOverviewProps & { periodDays: PeriodDays }): ReactNode {
  const details = useReadModel(readPeriodDetails, useDeferredValue(periodDays));
  const breakdownDetails = useDeferredValue<PeriodDetails | null>(details, null);
  return (
    <>
      <PeriodFacts details={details} />
      {children}
      {breakdownDetails && <BreakdownSections details={breakdownDetails} />}
    </>
  );
}

export function PeriodOverview({ children }: PeriodOverviewProps): ReactNode {
  const [periodDays, setPeriodDays] = useState<PeriodDays>(30);
  const adherence = useReadModel(readAdherenceSummary, null, periodDays);
  const emptyReason = adherence.hasEarlierDoses ? 'noDosesInPeriod' : 'noDosesYet';
  return (
    <>
      <PeriodSelector value={periodDays} onChange={setPeriodDays} />
      <AdherenceFigures medicineId={null} adherence={adherence} />
      {getCountedDoseCount(adherence.counts) > 0 ? (
        <AdherenceChart series={adherence.series} />
      ) : (
        <Banner
          variant="info"
          title={translateText(`progress.empty.${emptyReason}.title`)}
          message={translateText(`progress.empty.${emptyReason}.message`)}
        />
      )}
      <DeferredDetails periodDays={periodDays}>{children}</DeferredDetails>
    </>
  );
}
