import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { WEEKDAYS } from '@/lib/core/domain/time/localDate';
import { useFormatter } from '@/lib/hooks/useAppContext';
import { BORDER_RADIUS, SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

const CURRENT_WEEKDAY = 5;

/** A decorative weekly pill box below a reminder time. */
export function PillBoxIllustration(): ReactNode {
  const colors = useColors();
  const formatter = useFormatter();
  return (
    <View aria-hidden style={[styles.panel, { backgroundColor: colors.actionContainer }]}>
      <View style={styles.time}>
        <Icon name="alarm-outline" color="action" size={36} />
        <AppText variant="figure" color="action" allowFontScaling={false}>
          {formatter.formatTime('08:00')}
        </AppText>
      </View>
      <View style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} style={styles.day}>
            <AppText variant="tabLabel" weight="semiBold" color="textSecondary" align="center">
              {formatter.formatWeekday(weekday, 'narrow')}
            </AppText>
            {weekday < CURRENT_WEEKDAY ? (
              <View style={[styles.compartment, { backgroundColor: colors.success }]}>
                <Icon name="checkmark" color="background" size={22} />
              </View>
            ) : (
              <View
                style={[
                  styles.compartment,
                  { backgroundColor: colors.background },
                  weekday === CURRENT_WEEKDAY && { borderWidth: 2, borderColor: colors.action },
                ]}
              >
                <View style={[styles.capsule, { borderColor: colors.action }]}>
                  <View style={[styles.capsuleCap, { backgroundColor: colors.action }]} />
                </View>
              </View>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    maxHeight: 300,
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: 2 * BORDER_RADIUS,
  },
  time: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  week: { flexDirection: 'row', gap: SPACING.xs },
  day: { flex: 1, gap: SPACING.xs },
  compartment: { alignItems: 'center', justifyContent: 'center', height: 56, borderRadius: BORDER_RADIUS },
  capsule: {
    width: 12,
    height: 26,
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: 6,
    transform: [{ rotate: '35deg' }],
  },
  capsuleCap: { height: '50%' },
});
