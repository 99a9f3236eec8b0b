import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { useMedicineChange } from '@/components/medicines/useMedicineChange';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import type { MedicineDraft } from '@/lib/core/domain/medicines/medicineDraft';
import { createMedicineFormValues, createMedicineSchema } from '@/lib/core/domain/medicines/medicineForm';
import type { MedicineEditor } from '@/lib/core/usecases/medicines/readMedicineEditor';
import { useFormExit } from '@/lib/hooks/useFormExit';
import { translateText } from '@/lib/i18n';
import { MIN_ROW_HEIGHT, SPACING } from '@/lib/theme/layout';

import { AlarmFields } from './AlarmFields';
import { DateRangeField } from './DateRangeField';
import { ScrollToViewContext } from './FieldAnchor';
import { NameField } from './NameField';
import { SavePreview } from './SavePreview';
import { ScheduleSection } from './ScheduleSection';
import { StrengthAndFormFields } from './StrengthAndFormFields';

export function MedicineForm({ editor }: { editor: MedicineEditor }): ReactNode {
  const { medicineId, status, draft, timesInUse } = editor;
  const isNew = medicineId === null;
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: createMedicineFormValues(draft),
    resolver: zodResolver(createMedicineSchema(status === 'active' ? timesInUse : [], translateText)),
  });
  const { exitForm, hasExited } = useFormExit(formState.isDirty);
  const { saveDraft } = useMedicineChange();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  async function saveAndExit(editedDraft: MedicineDraft): Promise<void> {
    const savedMedicineId = hasExited() ? null : await saveDraft(editor, editedDraft);
    if (savedMedicineId === null) return;
    const href = `/medicine/${savedMedicineId}` as const;
    exitForm(() => (isNew ? router.replace(href) : router.dismissTo(href)));
  }

  function scrollToView(view: View): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: top - MIN_ROW_HEIGHT }),
    );
  }

  return (
    <ScreenContainer
      title={translateText(isNew ? 'medicines.add' : 'medicines.edit')}
      scrollViewRef={scrollViewRef}
      footer={
        <>
          <SavePreview control={control} editor={editor} />
          <Button label={translateText('common.save')} onPress={() => handleSubmit(saveAndExit)()} />
        </>
      }
    >
      <ScrollToViewContext value={scrollToView}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <NameField control={control} shouldAutoFocus={isNew} />
          <StrengthAndFormFields control={control} />
          <View>
            <ScheduleSection control={control} timesInUse={timesInUse} />
            <DateRangeField control={control} />
            <AlarmFields control={control} />
          </View>
          <FormTextField
            control={control}
            name="notes"
            label={translateText('medicines.fields.notes')}
            multiline
          />
        </View>
      </ScrollToViewContext>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
