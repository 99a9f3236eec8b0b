import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { describeDoseStatus } from '@/lib/core/domain/doses/describeDoseStatus';
import type { DoseRecord } from '@/lib/core/domain/doses/doseRecord';
import { useRuntime } from '@/lib/hooks/useAppContext';

import { DoseStateIcon } from './DoseStateIcon';

interface DoseHistoryRowProps {
  record: DoseRecord;
  /** Identifies the dose within its list: its date and time, or its medicine. */
  title: string;
  /** A line below the status, such as the amount. */
  detail?: string;
  /** Not offered for an upcoming dose. */
  onCorrect: () => void;
}

export function DoseHistoryRow({ record, title, detail, onCorrect }: DoseHistoryRowProps): ReactNode {
  const status = describeDoseStatus(record, useRuntime().context);
  return (
    <ListRow
      leading={<DoseStateIcon state={record.state} />}
      title={title}
      subtitle={detail ? `${status}\n${detail}` : status}
      onPress={record.isUpcoming ? undefined : onCorrect}
    />
  );
}
