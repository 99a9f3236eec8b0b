import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

import { getDayShapeStyle } from './dayAppearance';

const LEGEND_STATUSES = ['allTaken', 'someTaken', 'noneTaken'] as const;

/** Hidden from screen readers, because each day's label has its counts. */
export const CalendarLegend = memo(function CalendarLegend(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_STATUSES.map((status) => (
        <View key={status} style={styles.entry}>
          <View style={[styles.swatch, getDayShapeStyle(status, colors)]} />
          <AppText variant="caption" color="textSecondary">
            {translateText(`progress.calendar.legend.${status}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl, paddingTop: SPACING.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: 16, height: 16, borderWidth: 2, borderRadius: SPACING.xs },
});
