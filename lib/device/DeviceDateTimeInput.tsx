import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { InputButton } from '@/components/ui/InputButton';
import { toInstant, toWallTime } from '@/lib/core/domain/time/wallTime';
import { useFormatter, useServices } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';
import type { DateTimeInputProps } from '@/lib/runtime/platformViews';

/** The picker runs in UTC, so that no time zone or DST transition can shift the wall time. */
const PICKER_TIME_ZONE = 'UTC';
const DEFAULT_WALL_TIME = { localDate: '2024-01-01', localTime: '12:00' };

export function DeviceDateTimeInput({
  mode,
  accessibilityLabel,
  value,
  onChange,
}: DateTimeInputProps): ReactNode {
  const { formatDate, formatTime, locale } = useFormatter();
  const { appLifecycle } = useServices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const fieldName = mode === 'date' ? 'localDate' : 'localTime';
  const pickerProps = {
    mode,
    timeZoneName: PICKER_TIME_ZONE,
    value: new Date(toInstant({ ...DEFAULT_WALL_TIME, [fieldName]: value }, PICKER_TIME_ZONE)),
    onValueChange: (_event: unknown, date: Date): void =>
      onChange(toWallTime(date.getTime(), PICKER_TIME_ZONE)[fieldName]),
  };

  // Android's picker is a separate window above the app lock, and can be dismissed only while the app is active.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    return appLifecycle.subscribe((state) => {
      if (state === 'active') DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
    });
  }, [appLifecycle, mode]);

  function openPicker(): void {
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ ...pickerProps, is24Hour: locale.uses24HourClock });
    else setIsDialogOpen(true);
  }

  return (
    <>
      <InputButton
        label={accessibilityLabel}
        valueText={mode === 'date' ? formatDate(value, 'withYear') : formatTime(value)}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={openPicker}
      />
      {isDialogOpen && (
        <Dialog title={accessibilityLabel} onDismiss={() => setIsDialogOpen(false)}>
          <DateTimePicker {...pickerProps} display="spinner" style={styles.picker} />
          <Button label={translateText('common.done')} onPress={() => setIsDialogOpen(false)} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
