import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { TimeZoneNote } from '@/components/medicines/TimeZoneNote';
import { FieldContainer } from '@/components/ui/FieldContainer';
import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
import { SegmentedControl, type SelectOption } from '@/components/ui/SegmentedControl';
import type { ScheduleKind } from '@/lib/core/domain/schedules/schedule';
import type { LocalTime } from '@/lib/core/domain/time/localTime';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import type { MedicineFieldProps } from './fieldProps';
import { IntervalField } from './IntervalField';
import { TimesField } from './TimesField';
import { WeekdaysField } from './WeekdaysField';

function createKindOption(value: ScheduleKind): SelectOption<ScheduleKind> {
  return { value, label: translateText(`medicines.fields.kinds.${value}`) };
}

export function ScheduleSection({
  control,
  timesInUse,
}: MedicineFieldProps & { timesInUse: LocalTime[] }): ReactNode {
  const {
    field: { value: kind, onChange: changeKind },
  } = useController({ control, name: 'schedule.kind' });
  const otherKind: ScheduleKind = kind === 'asNeeded' ? kind : 'interval';
  const otherOption = { value: otherKind, label: translateText('medicines.fields.kinds.other') };

  return (
    <Section title={translateText('medicines.fields.when')} gap={SPACING.sm}>
      <SegmentedControl
        label={translateText('medicines.fields.when')}
        options={[createKindOption('daily'), createKindOption('weekdays'), otherOption]}
        value={kind}
        onChange={changeKind}
      />
      {kind === otherKind && (
        <FieldContainer label={translateText('medicines.fields.otherKinds')}>
          <SegmentedControl
            label={translateText('medicines.fields.otherKinds')}
            options={[createKindOption('interval'), createKindOption('asNeeded')]}
            value={kind}
            onChange={changeKind}
          />
        </FieldContainer>
      )}
      {/* Always mounted, because a failed submit focuses the first invalid field in order of mounting. */}
      <WeekdaysField control={control} isVisible={kind === 'weekdays'} />
      <IntervalField control={control} isVisible={kind === 'interval'} />
      {kind === 'asNeeded' ? (
        <FormTextField
          control={control}
          name="schedule.asNeededAmount"
          label={translateText('medicines.fields.asNeededAmount')}
          hint={translateText('medicines.times.amountHint')}
          autoCapitalize="none"
          returnKeyType="done"
        />
      ) : (
        <>
          <TimeZoneNote />
          <TimesField control={control} timesInUse={timesInUse} />
        </>
      )}
    </Section>
  );
}
