import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { formatTimeZoneName } from '@/lib/core/domain/time/timeZoneName';
import { toWallTime } from '@/lib/core/domain/time/wallTime';
import type { DoseGroup } from '@/lib/core/domain/today/doseGroup';
import type { DisplayContext } from '@/lib/core/usecases/today/displayContext';
import { useFormatter } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

interface GroupHeadingProps {
  group: DoseGroup;
  display: DisplayContext;
  isDue: boolean;
}

/** The group's time on the phone, with its day and its time in the schedule's zone where those differ. */
export function GroupHeading({ group, display, isDue }: GroupHeadingProps): ReactNode {
  const formatter = useFormatter();
  const { localDate, localTime } = toWallTime(group.scheduledAt, display.timeZone);
  const scheduleTime = toWallTime(group.scheduledAt, group.timeZone).localTime;

  return (
    <View accessible role="heading" aria-level={2} style={styles.heading}>
      <AppText variant="heading" color={isDue ? 'textPrimary' : 'textSecondary'}>
        {formatter.formatTime(localTime)}
      </AppText>
      {localDate !== display.today && (
        <AppText variant="caption" weight="semiBold">
          {formatter.formatRelativeDate(localDate, display.today)}
        </AppText>
      )}
      {isDue && (
        <AppText variant="caption" color="action">
          {translateText('today.group.due')}
        </AppText>
      )}
      {scheduleTime !== localTime && (
        <AppText variant="caption" color="textSecondary">
          {translateText('travel.scheduleTime', {
            time: formatter.formatTime(scheduleTime),
            city: formatTimeZoneName(group.timeZone),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.md,
  },
});
