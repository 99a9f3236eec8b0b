import type { ReactNode } from 'react';

import { Figure } from '@/components/ui/Figure';
import { formatRelativeInstant } from '@/lib/core/domain/text/formatRelativeInstant';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import { formatReadingValues } from '@/lib/core/domain/vitals/formatVital';
import type { Vital } from '@/lib/core/domain/vitals/resolveVital';
import type { VitalReading } from '@/lib/core/domain/vitals/vital';
import { useRuntime } from '@/lib/hooks/useAppContext';

interface ReadingFigureProps {
  reading: Omit<VitalReading, 'id' | 'typeId'>;
  vital: Vital;
  today: LocalDate;
}

export function ReadingFigure({ reading, vital: { unit }, today }: ReadingFigureProps): ReactNode {
  const { context } = useRuntime();
  return (
    <Figure
      value={formatReadingValues(reading, unit, context.formatter)}
      unit={unit.symbol}
      captions={[formatRelativeInstant(reading.takenAt, reading.timeZone, today, context)]}
    />
  );
}
