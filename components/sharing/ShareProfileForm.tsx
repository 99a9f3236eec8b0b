import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { PeriodSelector } from '@/components/ui/PeriodSelector';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { Section } from '@/components/ui/Section';
import { createShareProfileSchema } from '@/lib/core/domain/sharing/shareProfile';
import type { ShareProfileEditor } from '@/lib/core/usecases/sharing/readShareProfile';
import { saveShareProfile } from '@/lib/core/usecases/sharing/shareProfiles';
import { useCommand } from '@/lib/hooks/useCommand';
import { useFormExit } from '@/lib/hooks/useFormExit';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import { ShareToggleSection } from './ShareToggleSection';

interface ShareProfileFormProps {
  editor: ShareProfileEditor;
  isNew?: boolean;
}

export function ShareProfileForm({ editor, isNew }: ShareProfileFormProps): ReactNode {
  const { control, formState, handleSubmit } = useForm({
    defaultValues: editor.draft,
    resolver: zodResolver(createShareProfileSchema(translateText)),
  });
  const { exitForm } = useFormExit(formState.isDirty);
  const runSaveShareProfile = useCommand(saveShareProfile);
  const openProfile = (): void => router.replace(`/sharing/profiles/${editor.draft.id}`);
  const submitForm = handleSubmit(async (draft) => {
    if ((await runSaveShareProfile(draft)).isSuccess) exitForm(isNew ? openProfile : undefined);
  });

  return (
    <ScreenContainer
      title={translateText(isNew ? 'sharing.profiles.add' : 'sharing.form.editTitle')}
      footer={<Button label={translateText('common.save')} onPress={submitForm} />}
    >
      {(['followerLabel', 'patientName'] as const).map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={translateText(`sharing.form.${name}.label`)}
          hint={translateText(`sharing.form.${name}.hint`)}
          autoCapitalize="words"
        />
      ))}
      <Section title={translateText('common.period')} gap={SPACING.sm}>
        <Controller
          control={control}
          name="periodDays"
          render={({ field }) => <PeriodSelector value={field.value} onChange={field.onChange} />}
        />
      </Section>
      <ShareToggleSection
        control={control}
        name="medicineIds"
        title={translateText('navigation.medicines')}
        emptyText={translateText('sharing.form.noMedicines')}
        items={editor.medicines}
      />
      <ShareToggleSection
        control={control}
        name="vitalTypeIds"
        title={translateText('navigation.vitals')}
        emptyText={translateText('sharing.form.noVitals')}
        items={editor.vitals}
      />
      <FactRow icon="lock-closed-outline" text={translateText('sharing.form.privacy')} />
    </ScreenContainer>
  );
}
