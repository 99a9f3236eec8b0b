import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Dialog } from '@/components/ui/Dialog';
import { FieldContainer } from '@/components/ui/FieldContainer';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ScheduledTime } from '@/lib/core/domain/schedules/schedule';
import { createScheduledTimeSchema } from '@/lib/core/domain/schedules/scheduleForm';
import type { LocalTime } from '@/lib/core/domain/time/localTime';
import { confirmDiscard } from '@/lib/hooks/prompts';
import { useFormatter } from '@/lib/hooks/useAppContext';
import { useUnsavedChanges } from '@/lib/hooks/useUnsavedChanges';
import { translateText } from '@/lib/i18n';

interface TimeDialogProps {
  title: string;
  initialValue: ScheduledTime;
  /** The other times of this medicine. */
  siblingTimes: LocalTime[];
  /** The times of the other medicines. */
  timesInUse: LocalTime[];
  onSubmit: (scheduledTime: ScheduledTime) => void;
  onClose: () => void;
}

export function TimeDialog({
  title,
  initialValue,
  siblingTimes,
  timesInUse,
  onSubmit,
  onClose,
}: TimeDialogProps): ReactNode {
  const { formatTime } = useFormatter();
  const {
    control,
    formState: { isDirty },
    handleSubmit,
  } = useForm({
    mode: 'onChange',
    defaultValues: {
      ...initialValue,
      amount: initialValue.amount ?? '',
      instruction: initialValue.instruction ?? '',
    },
    resolver: zodResolver(createScheduledTimeSchema(siblingTimes, translateText)),
  });
  useUnsavedChanges(isDirty);
  const { field: time, fieldState: timeState } = useController({ control, name: 'time' });
  const offeredTimes = timesInUse.filter((timeInUse) => !siblingTimes.includes(timeInUse));
  const submitForm = handleSubmit((scheduledTime) => {
    onSubmit(scheduledTime);
    onClose();
  });

  async function dismissDialog(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Dialog title={title} onDismiss={dismissDialog}>
      <DateTimeField
        mode="time"
        label={translateText('medicines.times.time')}
        value={time.value}
        onChange={time.onChange}
        error={timeState.error?.message}
      />
      {offeredTimes.length > 0 && (
        <FieldContainer label={translateText('medicines.times.inUse')}>
          <SegmentedControl
            label={translateText('medicines.times.inUse')}
            options={offeredTimes.map((value) => ({ value, label: formatTime(value) }))}
            value={time.value}
            onChange={time.onChange}
          />
        </FieldContainer>
      )}
      {(['amount', 'instruction'] as const).map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={translateText(`medicines.times.${name}`)}
          hint={translateText(`medicines.times.${name}Hint`)}
          autoCapitalize="none"
          returnKeyType="done"
        />
      ))}
      <Button label={translateText('common.done')} onPress={submitForm} />
    </Dialog>
  );
}
