import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure } from '@/components/ui/Figure';
import { getCountedDoseCount } from '@/lib/core/domain/adherence/adherence';
import type { AdherenceSummary } from '@/lib/core/usecases/progress/readAdherenceSummary';
import { readStreak } from '@/lib/core/usecases/progress/readStreak';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import { formatAdherence, formatUntakenCounts } from './countsText';

interface AdherenceFiguresProps {
  /** Selects the streak; null for all medicines. */
  medicineId: string | null;
  adherence: AdherenceSummary;
}

function listAdherenceCaptions(
  { counts, periodDays, earlierDayCount }: AdherenceSummary,
  shouldNamePeriod: boolean,
): string[] {
  const count = getCountedDoseCount(counts);
  if (count === 0) {
    return earlierDayCount > 0
      ? [translateText('progress.noDoses'), translateText('progress.inPeriod', { count: periodDays })]
      : [translateText('progress.noDosesYet')];
  }
  if (shouldNamePeriod) return [translateText('progress.takenInPeriod', { count: periodDays })];
  return [
    translateText('progress.dosesTaken', { takenCount: counts.takenCount, count }),
    formatUntakenCounts(counts),
  ].filter(Boolean);
}

/** The adherence percentage beside the current streak. */
export function AdherenceFigures({ medicineId, adherence }: AdherenceFiguresProps): ReactNode {
  const { currentStreakDays, bestStreakDays } = useReadModel(readStreak, medicineId);
  return (
    <View style={styles.row}>
      <View style={styles.adherence}>
        <Figure
          value={formatAdherence(adherence.counts)}
          color={getCountedDoseCount(adherence.counts) > 0 ? 'textPrimary' : 'textSecondary'}
          captions={listAdherenceCaptions(adherence, medicineId !== null)}
        />
      </View>
      <Figure
        value={String(currentStreakDays)}
        color={currentStreakDays > 0 ? 'success' : 'textSecondary'}
        captions={[
          translateText('progress.streak.caption'),
          ...(bestStreakDays > 0 ? [translateText('progress.streak.best', { count: bestStreakDays })] : []),
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.lg },
  adherence: { minWidth: '50%', maxWidth: '100%' },
});
