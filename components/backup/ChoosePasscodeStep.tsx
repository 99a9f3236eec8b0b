import type { ReactNode } from 'react';

import { PasscodeDisplay } from '@/components/passcode/PasscodeDisplay';
import { PasscodeForm } from '@/components/passcode/PasscodeForm';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { StepHeading } from '@/components/ui/StepHeading';
import { MIN_PASSPHRASE_LENGTH, type PasscodeKind } from '@/lib/core/crypto/passcodeForm';
import { translateText } from '@/lib/i18n';

interface ChoosePasscodeStepProps {
  kind: PasscodeKind;
  generatedPasscode: string;
  onKindChange: (kind: PasscodeKind) => void;
  onChoose: (passcode: string) => void;
}

export function ChoosePasscodeStep({
  kind,
  generatedPasscode,
  onKindChange,
  onChoose,
}: ChoosePasscodeStepProps): ReactNode {
  return (
    <>
      <StepHeading
        title={translateText(`backup.${kind}.title`)}
        message={translateText(`backup.${kind}.message`, { count: MIN_PASSPHRASE_LENGTH })}
      />
      {kind === 'passcode' ? (
        <>
          <PasscodeDisplay passcode={generatedPasscode} />
          <AppText>{translateText('backup.passcode.weakness')}</AppText>
          <Button
            label={translateText('backup.passcode.confirm')}
            onPress={() => onChoose(generatedPasscode)}
          />
        </>
      ) : (
        <PasscodeForm
          kind={kind}
          submitLabel={translateText('common.continue')}
          onSubmit={(passphrase) => onChoose(passphrase)}
        />
      )}
      <Button
        variant="text"
        label={translateText(`backup.${kind}.useOther`)}
        onPress={() => onKindChange(kind === 'passcode' ? 'passphrase' : 'passcode')}
      />
    </>
  );
}
