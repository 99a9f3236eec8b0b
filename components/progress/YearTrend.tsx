import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { getCountedDoseCount, sumDoseCounts } from '@/lib/core/domain/adherence/adherence';
import { readYearTrend } from '@/lib/core/usecases/progress/readYearTrend';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import { AdherenceChart } from './AdherenceChart';
import { formatAdherence } from './countsText';

export function YearTrend(): ReactNode {
  const series = useReadModel(readYearTrend);
  const counts = sumDoseCounts(series.bars);
  if (getCountedDoseCount(counts) === 0) return null;
  return (
    <Section
      title={translateText('progress.yearTrend')}
      action={<AppText variant="heading">{formatAdherence(counts)}</AppText>}
      gap={SPACING.md}
    >
      <AdherenceChart series={series} />
    </Section>
  );
}
