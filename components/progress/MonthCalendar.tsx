import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { addMonths } from '@/lib/core/domain/time/localDate';
import type { Month } from '@/lib/core/domain/time/month';
import { readCalendarMonth } from '@/lib/core/usecases/progress/readCalendarMonth';
import { useFormatter } from '@/lib/hooks/useAppContext';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import { CalendarGrid } from './CalendarGrid';
import { CalendarLegend } from './CalendarLegend';
import { MonthPickerDialog } from './MonthPickerDialog';
import { StepperRow } from './StepperRow';

export function MonthCalendar(): ReactNode {
  const [requestedMonth, setRequestedMonth] = useState<Month | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const calendar = useReadModel(readCalendarMonth, requestedMonth);
  const { month, firstMonth, lastMonth, days } = calendar;
  const title = useFormatter().formatDate(month, 'monthWithYear');

  function selectMonth(newMonth: Month): void {
    // Null follows the clock into the next month.
    setRequestedMonth(newMonth === lastMonth ? null : newMonth);
    setIsPickerOpen(false);
  }

  return (
    <View>
      <StepperRow
        previousLabel={translateText('progress.calendar.previousMonth')}
        nextLabel={translateText('progress.calendar.nextMonth')}
        hasPrevious={month > firstMonth}
        hasNext={month < lastMonth}
        valueText={title}
        onStep={(offset) => selectMonth(addMonths(month, offset))}
      >
        <PressableSurface
          aria-label={`${title}, ${translateText('progress.calendar.chooseMonth')}`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.titleButton}
        >
          <AppText variant="heading" style={styles.title}>
            {title}
          </AppText>
          <Icon name="chevron-down" color="action" size={18} />
        </PressableSurface>
      </StepperRow>
      <CalendarGrid month={month} days={days} />
      <CalendarLegend />
      {isPickerOpen && (
        <MonthPickerDialog
          calendar={calendar}
          onSelect={selectMonth}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleButton: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
});
