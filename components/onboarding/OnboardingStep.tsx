import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { translateText } from '@/lib/i18n';
import { useColors } from '@/lib/theme/useColors';

const STEP_COUNT = 3;

interface OnboardingStepProps {
  stepNumber: number;
  icon: IconName;
  title: string;
  message: string;
  /** True when there is no step to go back to. */
  isRoot?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({
  stepNumber,
  icon,
  title,
  message,
  isRoot,
  footer,
  children,
}: OnboardingStepProps): ReactNode {
  const colors = useColors();
  const progress = (
    <AppText variant="caption" color="textSecondary">
      {translateText('onboarding.progress', { stepNumber, stepCount: STEP_COUNT })}
    </AppText>
  );
  return (
    <ScreenContainer isRoot={isRoot} headerAction={progress} footer={footer}>
      <View style={[styles.iconCircle, { backgroundColor: colors.actionContainer }]}>
        <Icon name={icon} color="action" size={36} />
      </View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText>{message}</AppText>
      {children}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  iconCircle: { alignItems: 'center', justifyContent: 'center', width: 72, height: 72, borderRadius: 36 },
});
