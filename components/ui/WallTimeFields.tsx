import type { ReactNode } from 'react';

import type { WallTime } from '@/lib/core/domain/time/wallTime';

import { DateTimeField } from './DateTimeField';
import { WrappingRow } from './WrappingRow';

interface WallTimeFieldsProps {
  dateLabel: string;
  timeLabel: string;
  value: WallTime;
  onChange: (value: WallTime) => void;
}

export function WallTimeFields({ dateLabel, timeLabel, value, onChange }: WallTimeFieldsProps): ReactNode {
  return (
    <WrappingRow>
      <DateTimeField
        mode="date"
        label={dateLabel}
        value={value.localDate}
        onChange={(localDate) => onChange({ ...value, localDate })}
      />
      <DateTimeField
        mode="time"
        label={timeLabel}
        value={value.localTime}
        onChange={(localTime) => onChange({ ...value, localTime })}
      />
    </WrappingRow>
  );
}
