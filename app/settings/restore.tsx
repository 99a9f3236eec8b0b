import type { ReactNode } from 'react';

import { RestoreScreen } from '@/components/backup/RestoreScreen';
import { useRuntime } from '@/lib/hooks/useAppContext';

export default function RestoreRoute(): ReactNode {
  return <RestoreScreen database={useRuntime().context.database} />;
}
