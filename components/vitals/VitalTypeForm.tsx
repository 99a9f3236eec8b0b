import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { hasTwoValues } from '@/lib/core/domain/vitals/resolveVital';
import { createVitalTypeFormValues, createVitalTypeSchema } from '@/lib/core/domain/vitals/vitalTypeForm';
import {
  removeCustomVital,
  saveVitalType,
  type VitalTypeEditor,
} from '@/lib/core/usecases/vitals/vitalTypes';
import { requestConfirmation } from '@/lib/hooks/prompts';
import { useFormatter } from '@/lib/hooks/useAppContext';
import { useCommand } from '@/lib/hooks/useCommand';
import { useFormExit } from '@/lib/hooks/useFormExit';
import { translateText } from '@/lib/i18n';

import { CustomVitalFields } from './CustomVitalFields';
import { RangeSection } from './RangeSection';
import { useRevalidation } from './useRevalidation';

export function VitalTypeForm({ editor }: { editor: VitalTypeEditor }): ReactNode {
  const { type, vital, isNew, readingCount } = editor;
  const isCustom = type.builtInKey === null;
  const formatter = useFormatter();
  const form = useForm({
    defaultValues: createVitalTypeFormValues(editor, formatter),
    resolver: zodResolver(createVitalTypeSchema(editor, { formatter, translateText })),
  });
  const { control } = form;
  useRevalidation(form);
  const typedUnit = useWatch({ control, name: 'unit' }).trim();
  const { exitForm } = useFormExit(form.formState.isDirty);
  const runSaveVitalType = useCommand(saveVitalType);
  const runRemoveCustomVital = useCommand(removeCustomVital);
  const submitForm = form.handleSubmit(async (editedType) => {
    if ((await runSaveVitalType(editedType)).isSuccess) exitForm();
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translateText('vitals.type.deleteTitle', { name: vital.name }),
      message: translateText('vitals.type.deleteMessage', { count: readingCount }),
      confirmLabel: translateText('common.delete'),
      isDestructive: true,
    });
    // The screen below can be the deleted vital's chart.
    if (isConfirmed && (await runRemoveCustomVital(type.id)).isSuccess)
      exitForm(() => router.dismissTo('/vitals'));
  }

  const rangeProps = {
    control,
    unitSymbol: isCustom ? typedUnit : vital.unit.symbol,
    allowsNegative: isCustom,
  };
  const targetHint = translateText('vitals.type.targetHint');
  return (
    <ScreenContainer
      title={isNew ? translateText('vitals.manage.add') : vital.name}
      footer={<Button label={translateText('common.save')} onPress={submitForm} />}
    >
      {isCustom && <CustomVitalFields control={control} isNew={isNew} isUnitLocked={readingCount > 0} />}
      {hasTwoValues(vital) ? (
        <>
          <RangeSection
            {...rangeProps}
            rangeName="target"
            title={translateText('vitals.type.ranges.systolic')}
          />
          <RangeSection
            {...rangeProps}
            rangeName="target2"
            title={translateText('vitals.type.ranges.diastolic')}
            hint={targetHint}
          />
        </>
      ) : (
        <RangeSection
          {...rangeProps}
          rangeName="target"
          title={translateText('vitals.type.ranges.target')}
          hint={targetHint}
        />
      )}
      {isCustom && (
        <RangeSection
          {...rangeProps}
          rangeName="allowed"
          title={translateText('vitals.type.ranges.allowed')}
          hint={translateText('vitals.type.allowedHint')}
        />
      )}
      {isCustom && !isNew && (
        <Button variant="destructive" label={translateText('vitals.type.delete')} onPress={confirmDeletion} />
      )}
    </ScreenContainer>
  );
}
