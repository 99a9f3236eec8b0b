import { useState } from 'react';

import { resolveEditedInstant } from '@/lib/core/domain/time/resolveEditedInstant';
import { hasSameUtcOffset, type TimeZone, toWallTime, type WallTime } from '@/lib/core/domain/time/wallTime';
import { useServices } from '@/lib/hooks/useAppContext';

export interface TakenAtInput {
  wallTime: WallTime;
  /** The time zone of `wallTime`, when its UTC offset differs from the phone's. */
  foreignTimeZone: TimeZone | null;
  hasError: boolean;
  changeWallTime: (wallTime: WallTime) => void;
  /** Returns the picked instant, or sets `hasError` and returns null when it is in the future. */
  validateInstant: () => number | null;
}

export function useTakenAtInput(defaultInstant: number, timeZone: TimeZone): TakenAtInput {
  const { clock } = useServices();
  const [initialInstant] = useState(() => Math.min(defaultInstant, clock.getTime()));
  const [wallTime, setWallTime] = useState(() => toWallTime(initialInstant, timeZone));
  const [hasError, setHasError] = useState(false);
  const isPhoneOffset = hasSameUtcOffset(initialInstant, timeZone, clock.getTimeZone());

  return {
    wallTime,
    foreignTimeZone: isPhoneOffset ? null : timeZone,
    hasError,
    changeWallTime(newWallTime) {
      setWallTime(newWallTime);
      setHasError(false);
    },
    validateInstant() {
      const takenAt = resolveEditedInstant(wallTime, initialInstant, timeZone);
      const isFuture = takenAt > clock.getTime();
      setHasError(isFuture);
      return isFuture ? null : takenAt;
    },
  };
}
