import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { createPasscodeSchema, type PasscodeKind } from '@/lib/core/crypto/passcodeForm';
import { useExclusiveHandler } from '@/lib/hooks/useExclusiveHandler';
import { useFormExit } from '@/lib/hooks/useFormExit';
import { translateText } from '@/lib/i18n';

interface PasscodeFormProps extends Pick<ButtonProps, 'showsProgress'> {
  kind: PasscodeKind;
  submitLabel: string;
  /** Receives the normalized text, and a function that shows a message beside the field. */
  onSubmit: (passcode: string, showError: (message: string) => void) => unknown;
}

export function PasscodeForm({ kind, submitLabel, showsProgress, onSubmit }: PasscodeFormProps): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { passcode: '' },
    resolver: zodResolver(createPasscodeSchema(kind, translateText)),
  });
  const { runHandler: submitForm } = useExclusiveHandler(
    handleSubmit(({ passcode }) => onSubmit(passcode, (message) => setError('passcode', { message }))),
  );
  const isPassphrase = kind === 'passphrase';
  useFormExit(isPassphrase && formState.isDirty);

  return (
    <>
      <FormTextField
        control={control}
        name="passcode"
        label={translateText(`passcode.label.${kind}`)}
        autoFocus
        autoCapitalize="none"
        inputMode={isPassphrase ? 'text' : 'numeric'}
        secureTextEntry={isPassphrase && !isRevealed}
        onSubmitEditing={submitForm}
        trailing={
          isPassphrase && (
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              accessibilityLabel={translateText(isRevealed ? 'passcode.hide' : 'passcode.show')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
      />
      <Button label={submitLabel} showsProgress={showsProgress} onPress={submitForm} />
    </>
  );
}
