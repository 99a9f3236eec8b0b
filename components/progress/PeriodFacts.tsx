import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FactRow } from '@/components/ui/FactRow';
import { calculateAdherencePercentage, calculatePercentage } from '@/lib/core/domain/adherence/adherence';
import type { MissedDosePattern } from '@/lib/core/domain/adherence/missedDosePattern';
import type { DisplayFormatter } from '@/lib/core/domain/text/displayFormatter';
import type { PeriodDetails } from '@/lib/core/usecases/progress/periodDetails';
import { useFormatter } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

const CHANGE_ICONS = { up: 'trending-up', down: 'trending-down', same: 'remove' } as const;

function getChangeDirection(percentage: number, previousPercentage: number): keyof typeof CHANGE_ICONS {
  if (percentage === previousPercentage) return 'same';
  return percentage > previousPercentage ? 'up' : 'down';
}

function formatPatternName({ kind, group }: MissedDosePattern, formatter: DisplayFormatter): string {
  if (kind === 'time') return formatter.formatTime(group.key);
  return kind === 'weekday' ? formatter.formatWeekday(group.key, 'long') : group.label;
}

interface PeriodFactsProps {
  details: PeriodDetails;
  /** `details` is of the previously selected period, so the facts keep their height but are invisible. */
  isStale: boolean;
}

/** The change from the period before, the pattern in missed doses and the share taken on time. */
export function PeriodFacts({ details, isStale }: PeriodFactsProps): ReactNode {
  const { counts, periodDays, previousPercentage, pattern, onTimeCount } = details;
  const formatter = useFormatter();
  const percentage = calculateAdherencePercentage(counts);
  if (percentage === null) return null;
  const direction = previousPercentage !== null && getChangeDirection(percentage, previousPercentage);
  const onTimePercentage = calculatePercentage(onTimeCount, counts.takenCount);

  return (
    <View style={[styles.facts, isStale && styles.stale]}>
      {direction && (
        <FactRow
          icon={CHANGE_ICONS[direction]}
          text={translateText(`progress.change.${direction}`, {
            percentage: previousPercentage,
            count: periodDays,
          })}
        />
      )}
      {pattern && (
        <FactRow
          icon="repeat"
          text={translateText(`progress.pattern.${pattern.kind}`, {
            name: formatPatternName(pattern, formatter),
            missedCount: pattern.group.missedCount,
            totalCount: counts.missedCount,
          })}
        />
      )}
      {onTimePercentage !== null && (
        <FactRow
          icon="time-outline"
          text={translateText('progress.onTime', { percentage: onTimePercentage })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: SPACING.sm },
  stale: { opacity: 0 },
});
