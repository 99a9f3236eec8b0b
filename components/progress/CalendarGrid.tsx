import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { getWeekday, listWeekdays, WEEKDAYS } from '@/lib/core/domain/time/localDate';
import type { CalendarDay, CalendarMonth } from '@/lib/core/usecases/progress/readCalendarMonth';
import { useFormatter } from '@/lib/hooks/useAppContext';
import { BORDER_RADIUS, GUTTER, MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

import { formatCounts } from './countsText';
import { DAY_COLORS, getDayShapeStyle } from './dayAppearance';

const COLUMN_PERCENTAGE = Math.floor(10_000 / WEEKDAYS.length) / 100;
const CELL_PADDING = 3;
/** The iOS minimum for a touch target. On a 320 dp screen, the grid extends into the gutters to reach it. */
const MIN_CELL_WIDTH = 44;

const WeekdayLabel = memo(function WeekdayLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText
      aria-hidden
      variant="compactCaption"
      weight="medium"
      color="textSecondary"
      align="center"
      style={styles.weekday}
    >
      {text}
    </AppText>
  );
});

/** Memoized, because most days keep their number and status from one month to the next. */
const DayShape = memo(function DayShape({
  dayNumber,
  status,
}: Pick<CalendarDay, 'status'> & { dayNumber: number }): ReactNode {
  return (
    <View style={[styles.shape, getDayShapeStyle(status, useColors())]}>
      <AppText
        variant="compactCaption"
        weight={status === 'future' ? 'regular' : 'medium'}
        color={DAY_COLORS[status].text}
      >
        {dayNumber}
      </AppText>
    </View>
  );
});

export function CalendarGrid({ month, days }: Pick<CalendarMonth, 'month' | 'days'>): ReactNode {
  const formatter = useFormatter();
  const weekdays = listWeekdays(formatter.locale.firstWeekday);
  const firstFutureWeekIndex = days.findIndex(
    (day) => day.status === 'future' && getWeekday(day.localDate) === weekdays[0],
  );
  const visibleDays = firstFutureWeekIndex < 0 ? days : days.slice(0, firstFutureWeekIndex);
  const contentWidth = useWindowDimensions().width - 2 * GUTTER;
  const overhang = Math.max(CELL_PADDING, (WEEKDAYS.length * MIN_CELL_WIDTH - contentWidth) / 2);

  return (
    <View style={[styles.grid, { marginHorizontal: -overhang }]}>
      {weekdays.map((weekday) => (
        <WeekdayLabel key={weekday} text={formatter.formatWeekday(weekday, 'narrow')} />
      ))}
      <View style={{ width: `${weekdays.indexOf(getWeekday(month)) * COLUMN_PERCENTAGE}%` }} />
      {visibleDays.map((day, dayIndex) => (
        // One element type, keyed by index, so that a change of month updates the cells instead of mounting them.
        <PressableSurface
          key={dayIndex}
          disabled={day.status === 'future'}
          aria-hidden={day.status === 'future'}
          aria-label={`${formatter.formatDate(day.localDate, 'long')}, ${formatCounts(day)}`}
          onPress={() => router.navigate(`/progress/day/${day.localDate}`)}
          style={styles.cell}
        >
          <DayShape dayNumber={dayIndex + 1} status={day.status} />
        </PressableSurface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: `${COLUMN_PERCENTAGE}%`, paddingBottom: SPACING.xs },
  // A future day is disabled, but its number keeps its contrast.
  cell: {
    width: `${COLUMN_PERCENTAGE}%`,
    minWidth: 0,
    height: MIN_TOUCH_SIZE,
    padding: CELL_PADDING,
    opacity: 1,
  },
  shape: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: BORDER_RADIUS,
  },
});
