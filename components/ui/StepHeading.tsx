import type { ReactNode } from 'react';

import { SPACING } from '@/lib/theme/layout';

import { AppText } from './AppText';
import { LiveRegion } from './LiveRegion';

export function StepHeading({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <LiveRegion message={`${title}. ${message}`} style={{ gap: SPACING.sm }}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </LiveRegion>
  );
}
