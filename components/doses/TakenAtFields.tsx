import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FieldError } from '@/components/ui/FieldContainer';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { formatTimeZoneName } from '@/lib/core/domain/time/timeZoneName';
import { translateText } from '@/lib/i18n';

import type { TakenAtInput } from './useTakenAtInput';

export function TakenAtFields({ input }: { input: TakenAtInput }): ReactNode {
  const { wallTime, foreignTimeZone, hasError, changeWallTime } = input;
  return (
    <>
      <WrappingRow>
        <DateTimeField
          mode="date"
          label={translateText('doses.correction.date')}
          value={wallTime.localDate}
          onChange={(localDate) => changeWallTime({ localDate })}
        />
        <DateTimeField
          mode="time"
          label={translateText('doses.correction.time')}
          value={wallTime.localTime}
          onChange={(localTime) => changeWallTime({ localTime })}
        />
      </WrappingRow>
      <FieldError message={hasError ? translateText('common.futureTime') : null} />
      {foreignTimeZone !== null && (
        <AppText variant="caption" color="textSecondary">
          {translateText('doses.correction.timeZoneHint', { city: formatTimeZoneName(foreignTimeZone) })}
        </AppText>
      )}
    </>
  );
}
