import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { PeriodSelector } from '@/components/ui/PeriodSelector';
import { getCountedDoseCount } from '@/lib/core/domain/adherence/adherence';
import type { PeriodDays } from '@/lib/core/domain/time/period';
import { buildPeriodDetails, readPeriodCounts } from '@/lib/core/usecases/progress/periodDetails';
import { readAdherenceSummary } from '@/lib/core/usecases/progress/readAdherenceSummary';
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
  const summary = useReadModel(readAdherenceSummary, null, periodDays);
  // The details take several times as long to read, so they follow with the chart, after the figures have painted.
  const deferredSummary = useDeferredValue(summary);
  const detailedSummary = deferredSummary.periodDays === periodDays ? summary : deferredSummary;
  const periodCounts = useReadModel(readPeriodCounts, detailedSummary.periodDays);
  const details = useMemo(
    () => buildPeriodDetails(detailedSummary, periodCounts),
    [detailedSummary, periodCounts],
  );
  const emptyReason = summary.earlierDayCount > 0 ? 'noDosesInPeriod' : 'noDosesYet';
  return (
    <>
      <PeriodSelector value={periodDays} onChange={setPeriodDays} />
      <AdherenceFigures medicineId={null} adherence={summary} />
      {getCountedDoseCount(summary.counts) > 0 ? (
        <AdherenceChart series={summary.series} />
      ) : (
        <Banner
          variant="info"
          title={translateText(`progress.empty.${emptyReason}.title`)}
          message={translateText(`progress.empty.${emptyReason}.message`)}
        />
      )}
      <PeriodFacts details={details} isStale={details.periodDays !== periodDays} />
      {children}
      <BreakdownSections details={details} />
    </>
  );
}
