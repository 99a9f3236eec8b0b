import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { SPACING } from '@/lib/theme/layout';

import { AppText } from './AppText';

export function StepHeading({ title, message }: { title: string; message: string }): ReactNode {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View aria-live="polite" style={{ gap: SPACING.sm }}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}
