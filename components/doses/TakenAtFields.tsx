import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldContainer';
import { WallTimeFields } from '@/components/ui/WallTimeFields';
import { formatTimeZoneName } from '@/lib/core/domain/time/timeZoneName';
import { translateText } from '@/lib/i18n';

import type { TakenAtInput } from './useTakenAtInput';

export function TakenAtFields({ input }: { input: TakenAtInput }): ReactNode {
  const { wallTime, foreignTimeZone, hasError, changeWallTime } = input;
  return (
    <>
      <WallTimeFields
        dateLabel={translateText('doses.correction.date')}
        timeLabel={translateText('doses.correction.time')}
        value={wallTime}
        onChange={changeWallTime}
      />
      <FieldError message={hasError ? translateText('common.futureTime') : null} />
      {foreignTimeZone !== null && (
        <AppText variant="caption" color="textSecondary">
          {translateText('doses.correction.timeZoneHint', { city: formatTimeZoneName(foreignTimeZone) })}
        </AppText>
      )}
    </>
  );
}
