import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StreakLine } from '@/components/progress/StreakLine';
import { AppText } from '@/components/ui/AppText';
import type { TodayModel } from '@/lib/core/usecases/today/readToday';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { useReminderStatus } from '@/lib/hooks/useReminderStatus';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';
import { useIsNarrowLayout } from '@/lib/theme/useIsNarrowLayout';

import { formatDoseTime } from './doseText';
import { ProgressRing } from './ProgressRing';
import { TravelProgressLine } from './TravelProgressLine';

export const TodaySummary = memo(function TodaySummary({ model }: { model: TodayModel }): ReactNode {
  const { summary, nextReminderAt, display } = model;
  const { context } = useRuntime();
  const canRemind = useReminderStatus().reminderStatus.notifications === 'allowed';
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={styles.summary}>
      <ProgressRing takenCount={summary.takenCount} scheduledCount={summary.scheduledCount} />
      <View style={[styles.text, isNarrow && styles.fullWidth]}>
        <AppText variant="heading">
          {translateText(`today.status.${summary.status}`, { count: summary.statusCount })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {nextReminderAt === null
            ? translateText('today.noReminder')
            : translateText(canRemind ? 'today.nextReminder' : 'today.nextDose', {
                time: formatDoseTime(nextReminderAt, display, context),
              })}
        </AppText>
        <TravelProgressLine summary={summary} />
        <StreakLine />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
  },
  text: { flexGrow: 1, flexBasis: '62%', gap: 2 },
  fullWidth: { flexBasis: '100%' },
});
