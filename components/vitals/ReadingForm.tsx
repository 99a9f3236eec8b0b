import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useForm } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { createReadingFormValues, createReadingSchema } from '@/lib/core/domain/vitals/readingForm';
import { type ReadingEditor, removeReading, saveReading } from '@/lib/core/usecases/vitals/readings';
import { requestConfirmation } from '@/lib/hooks/prompts';
import { useFormatter, useServices } from '@/lib/hooks/useAppContext';
import { useCommand } from '@/lib/hooks/useCommand';
import { useFormExit } from '@/lib/hooks/useFormExit';
import { translateText } from '@/lib/i18n';

import { ReadingTimeFields, ReadingValueFields } from './ReadingFields';
import { useRevalidation } from './useRevalidation';

export function ReadingForm({ editor }: { editor: ReadingEditor }): ReactNode {
  const { draft, selectableVitals } = editor;
  const isNew = draft.value1 === null;
  const formatter = useFormatter();
  const { getTime } = useServices().clock;
  const [selection, setSelection] = useState<{ typeId: string; unitSymbol?: string }>({
    typeId: draft.typeId,
  });
  const vital = selectableVitals.find(({ id }) => id === selection.typeId) ?? editor.vital;
  const unit = vital.units.find(({ symbol }) => symbol === selection.unitSymbol) ?? vital.unit;
  const isOtherUnit = unit.symbol !== vital.unit.symbol;
  // A new key focuses the first field again. It is deferred because the screen is inert until the dialog closes.
  const valueFieldsKey = useDeferredValue(vital.id);

  const form = useForm({
    defaultValues: createReadingFormValues(draft, editor.vital, formatter),
    resolver: zodResolver(createReadingSchema({ draft, vital, unit, getTime, formatter, translateText })),
  });
  useRevalidation(form, vital.id + unit.symbol);
  const { exitForm } = useFormExit(form.formState.isDirty || (!isNew && isOtherUnit));
  const runSaveReading = useCommand(saveReading);
  const runRemoveReading = useCommand(removeReading);
  const submitForm = form.handleSubmit(async (reading) => {
    if ((await runSaveReading(reading)).isSuccess) exitForm();
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translateText('vitals.reading.deleteTitle'),
      message: translateText('vitals.reading.deleteMessage'),
      confirmLabel: translateText('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await runRemoveReading(draft.id)).isSuccess) exitForm();
  }

  return (
    <ScreenContainer
      title={translateText(isNew ? 'vitals.addReading' : 'vitals.reading.editTitle')}
      footer={<Button label={translateText('common.save')} onPress={submitForm} />}
    >
      {selectableVitals.length > 1 && (
        <SelectField
          label={translateText('vitals.reading.vital')}
          options={selectableVitals.map(({ id, name }) => ({ value: id, label: name }))}
          value={vital.id}
          onChange={(typeId) => setSelection({ typeId })}
        />
      )}
      <ReadingValueFields
        key={valueFieldsKey}
        control={form.control}
        vital={vital}
        unitSymbol={unit.symbol}
        shouldAutoFocus={isNew}
      />
      {vital.units.length > 1 && (
        <SegmentedControl
          label={translateText('vitals.reading.unit')}
          options={vital.units.map(({ symbol }) => ({ value: symbol, label: symbol }))}
          value={unit.symbol}
          onChange={(unitSymbol) => setSelection({ typeId: vital.id, unitSymbol })}
        />
      )}
      {isOtherUnit && (
        <AppText variant="caption" color="textSecondary">
          {translateText('vitals.reading.otherUnitHint', { unit: vital.unit.symbol })}
        </AppText>
      )}
      <ReadingTimeFields control={form.control} />
      <FormTextField
        control={form.control}
        name="note"
        label={translateText('vitals.reading.note')}
        multiline
      />
      {!isNew && (
        <Button
          variant="destructive"
          label={translateText('vitals.reading.delete')}
          onPress={confirmDeletion}
        />
      )}
    </ScreenContainer>
  );
}
