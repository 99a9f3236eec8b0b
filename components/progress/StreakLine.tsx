import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { readStreak } from '@/lib/core/usecases/progress/readStreak';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

/** The streak and its milestone note on Today. A streak of 0 is not mentioned. */
export const StreakLine = memo(function StreakLine(): ReactNode {
  const { currentStreakDays, milestone } = useReadModel(readStreak, null);
  if (currentStreakDays === 0) return null;
  const milestoneText = milestone && translateText(`progress.streak.milestone.days${milestone}`);
  return (
    <>
      <View style={styles.line}>
        <Icon name="leaf" color="success" size={18} />
        <AppText
          variant="caption"
          weight={milestone ? 'semiBold' : 'regular'}
          color="success"
          style={styles.text}
        >
          {translateText('progress.streak.line', { count: currentStreakDays })}
        </AppText>
      </View>
      {milestoneText && (
        <LiveRegion message={milestoneText}>
          <AppText variant="caption" color="success">
            {milestoneText}
          </AppText>
        </LiveRegion>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
