import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { type DoseCounts, getCountedDoseCount } from '@/lib/core/domain/adherence/adherence';
import type { PeriodDetails } from '@/lib/core/usecases/progress/periodDetails';
import { useFormatter } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';

import { formatAdherence, formatCounts } from './countsText';

function BreakdownRow({
  counts,
  ...rowProps
}: Pick<ListRowProps, 'title' | 'onPress'> & { counts: DoseCounts }): ReactNode {
  return (
    <ListRow
      {...rowProps}
      subtitle={formatCounts(counts)}
      trailing={<AppText variant="heading">{formatAdherence(counts)}</AppText>}
    />
  );
}

export const BreakdownSections = memo(function BreakdownSections({
  details,
}: {
  details: PeriodDetails;
}): ReactNode {
  const { counts, periodDays, breakdown } = details;
  const formatter = useFormatter();
  if (getCountedDoseCount(counts) === 0) return null;
  // The period selector has scrolled out of view by the time these sections are read.
  const periodLabel = (
    <AppText variant="caption" color="textSecondary">
      {translateText('progress.lastDays', { count: periodDays })}
    </AppText>
  );

  return (
    <>
      <Section title={translateText('progress.byMedicine')} action={periodLabel}>
        {breakdown.byMedicine.map((group) => (
          <BreakdownRow
            key={group.key}
            title={group.label}
            counts={group}
            onPress={() => router.navigate(`/medicine/${group.key}`)}
          />
        ))}
      </Section>
      <Section title={translateText('progress.byTime')} action={periodLabel}>
        {breakdown.byTime.map((group) => (
          <BreakdownRow key={group.key} title={formatter.formatTime(group.key)} counts={group} />
        ))}
      </Section>
      <Section title={translateText('progress.byWeekday')} action={periodLabel}>
        {breakdown.byWeekday.map((group) => (
          <BreakdownRow key={group.key} title={formatter.formatWeekday(group.key, 'long')} counts={group} />
        ))}
      </Section>
    </>
  );
});
