import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Dialog } from '@/components/ui/Dialog';
import { FieldError } from '@/components/ui/FieldContainer';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { describeEnd, describeStart } from '@/lib/core/domain/schedules/describeSchedule';
import { addDays, countDaysBetween, getLatestDate } from '@/lib/core/domain/time/localDate';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';

import { FieldAnchor } from './FieldAnchor';
import type { MedicineFieldProps } from './fieldProps';

const INITIAL_DAY_COUNT = 7;

export function DateRangeField({ control }: MedicineFieldProps): ReactNode {
  const { context } = useRuntime();
  const { today } = useReadModel(readScheduleTime);
  const {
    field: { value: startDate, onChange: changeStartDate },
  } = useController({ control, name: 'schedule.startDate', rules: { deps: 'schedule.endDate' } });
  const {
    field: { ref, value: endDate, onChange: changeEndDate },
    fieldState: { error },
  } = useController({ control, name: 'schedule.endDate' });
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);
  const initialEndDate = addDays(getLatestDate(startDate, today), INITIAL_DAY_COUNT - 1);

  return (
    <FieldAnchor ref={ref}>
      <ListRow
        title={describeStart({ startDate }, today, context)}
        subtitle={describeEnd({ endDate }, today, context)}
        onPress={() => setIsDialogOpen(true)}
      />
      <FieldError message={isDialogOpen ? null : error?.message} />
      {isDialogOpen && (
        <Dialog title={translateText('medicines.fields.dates')} onDismiss={closeDialog}>
          <DateTimeField
            mode="date"
            label={translateText('medicines.fields.startDate')}
            value={startDate}
            onChange={changeStartDate}
          />
          <SwitchRow
            title={translateText('medicines.fields.hasEndDate')}
            value={endDate !== null}
            onChange={(hasEndDate) => changeEndDate(hasEndDate ? initialEndDate : null)}
          />
          {endDate !== null && (
            <DateTimeField
              mode="date"
              label={translateText('medicines.fields.endDate')}
              hint={translateText('medicines.fields.dayCount', {
                count: countDaysBetween(startDate, endDate) + 1,
              })}
              error={error?.message}
              value={endDate}
              onChange={changeEndDate}
            />
          )}
          <Button label={translateText('common.done')} onPress={closeDialog} />
        </Dialog>
      )}
    </FieldAnchor>
  );
}
