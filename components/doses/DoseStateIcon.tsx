import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import type { DoseState } from '@/lib/core/domain/doses/dose';

const STATE_ICONS = {
  taken: { name: 'checkmark-circle', color: 'success' },
  skipped: { name: 'remove-circle-outline', color: 'textSecondary' },
  missed: { name: 'alert-circle', color: 'warning' },
  snoozed: { name: 'alarm-outline', color: 'textSecondary' },
  pending: { name: 'ellipse-outline', color: 'textSecondary' },
} as const;

export function DoseStateIcon({ state, size }: { state: DoseState; size?: number }): ReactNode {
  return <Icon {...STATE_ICONS[state]} size={size} />;
}
