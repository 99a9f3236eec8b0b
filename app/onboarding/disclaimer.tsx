import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LegalLinks } from '@/components/legal/LegalLinks';
import { OnboardingStep } from '@/components/onboarding/OnboardingStep';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { acceptDisclaimer } from '@/lib/core/usecases/onboarding/onboarding';
import { useCommand } from '@/lib/hooks/useCommand';
import { translateText } from '@/lib/i18n';

export default function DisclaimerScreen(): ReactNode {
  const runAcceptDisclaimer = useCommand(acceptDisclaimer);
  const text = translateText('onboarding.disclaimer', { returnObjects: true });
  return (
    <OnboardingStep
      stepNumber={1}
      icon="medkit-outline"
      title={text.title}
      message={translateText('common.disclaimer')}
      footer={<Button label={text.action} onPress={runAcceptDisclaimer} />}
    >
      <View>
        <ListRow leading={<Icon name="chatbubbles-outline" color="action" />} {...text.advice} />
        <ListRow leading={<Icon name="battery-dead-outline" color="action" />} {...text.reliability} />
        <ListRow leading={<Icon name="call-outline" color="action" />} {...text.emergency} />
      </View>
      <LegalLinks />
    </OnboardingStep>
  );
}
