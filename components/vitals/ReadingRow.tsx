import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { formatRelativeInstant } from '@/lib/core/domain/text/formatRelativeInstant';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import { formatReading } from '@/lib/core/domain/vitals/formatVital';
import { isReadingOutsideTarget, type Vital } from '@/lib/core/domain/vitals/resolveVital';
import type { VitalReading } from '@/lib/core/domain/vitals/vital';
import { useFormatter } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';
import { useIsNarrowLayout } from '@/lib/theme/useIsNarrowLayout';

import { OutsideTargetLabel } from './OutsideTargetLabel';

interface ReadingRowProps {
  reading: Omit<VitalReading, 'id' | 'typeId'>;
  vital: Vital;
  today: LocalDate;
  onPress?: () => void;
}

export function ReadingRow({ reading, vital, today, onPress }: ReadingRowProps): ReactNode {
  const formatter = useFormatter();
  const isNarrow = useIsNarrowLayout();
  return (
    <ListRow
      title={formatReading(reading, vital.unit, formatter)}
      subtitle={[
        formatRelativeInstant(reading.takenAt, reading.timeZone, today, { formatter, translateText }),
        reading.note,
      ]
        .filter(Boolean)
        .join(' · ')}
      // A chevron would leave too little width for the longest unit.
      trailing={isNarrow ? null : undefined}
      onPress={onPress}
    >
      {isReadingOutsideTarget(reading, vital) && <OutsideTargetLabel />}
    </ListRow>
  );
}
