import { type ReactNode, useDeferredValue, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { PeriodSelector } from '@/components/ui/PeriodSelector';
import { getCountedDoseCount } from '@/lib/core/domain/adherence/adherence';
import type { PeriodDays } from '@/lib/core/domain/time/period';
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

export function PeriodOverview({ children }: PeriodOverviewProps): ReactNode {
  const [periodDays, setPeriodDays] = useState<PeriodDays>(30);
  const details = useReadModel(readPeriodDetails, periodDays);
  // The breakdown starts off screen, so it renders after the figures have painted.
  const deferredDetails = useDeferredValue<PeriodDetails | null>(details, null);
  const emptyReason = details.earlierDayCount > 0 ? 'noDosesInPeriod' : 'noDosesYet';
  return (
    <>
      <PeriodSelector value={periodDays} onChange={setPeriodDays} />
      <AdherenceFigures medicineId={null} adherence={details} />
      {getCountedDoseCount(details.counts) > 0 ? (
        <AdherenceChart series={details.series} />
      ) : (
        <Banner
          variant="info"
          title={translateText(`progress.empty.${emptyReason}.title`)}
          message={translateText(`progress.empty.${emptyReason}.message`)}
        />
      )}
      <PeriodFacts details={details} />
      {children}
      {deferredDetails && <BreakdownSections details={deferredDetails} />}
    </>
  );
}
