import { type ReactNode, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { getYear, listMonths, type Month, MONTHS_PER_YEAR } from '@/lib/core/domain/time/month';
import type { CalendarMonth } from '@/lib/core/usecases/progress/readCalendarMonth';
import { useFormatter } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import { StepperRow } from './StepperRow';

interface MonthPickerDialogProps {
  calendar: CalendarMonth;
  onSelect: (month: Month) => void;
  onDismiss: () => void;
}

export function MonthPickerDialog({ calendar, onSelect, onDismiss }: MonthPickerDialogProps): ReactNode {
  const { firstMonth, lastMonth } = calendar;
  const formatter = useFormatter();
  const [year, setYear] = useState(getYear(calendar.month));
  // Three equal columns, and fewer with large text.
  const minWidth = `${Math.min(30 * PixelRatio.getFontScale(), 100)}%` as const;

  return (
    <Dialog title={translateText('progress.calendar.chooseMonth')} onDismiss={onDismiss}>
      <StepperRow
        previousLabel={translateText('progress.calendar.previousYear')}
        nextLabel={translateText('progress.calendar.nextYear')}
        hasPrevious={year > getYear(firstMonth)}
        hasNext={year < getYear(lastMonth)}
        valueText={String(year)}
        onStep={(offset) => setYear(year + offset)}
      >
        <AppText variant="heading">{year}</AppText>
      </StepperRow>
      <View style={styles.months}>
        {listMonths(`${year}-01-01`, MONTHS_PER_YEAR).map((month) => (
          <Button
            key={month}
            label={formatter.formatDate(month, 'month')}
            accessibilityLabel={formatter.formatDate(month, 'monthWithYear')}
            variant={month === calendar.month ? 'primary' : 'secondary'}
            isDisabled={month < firstMonth || month > lastMonth}
            onPress={() => onSelect(month)}
            style={[styles.month, { minWidth }]}
          />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  month: { flexGrow: 1, paddingHorizontal: 0 },
});
