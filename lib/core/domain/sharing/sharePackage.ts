/** The content of a share package. The field names are part of the file format; see docs/file-formats.md. */
import type { PeriodDays } from '@/lib/core/domain/time/period';

import type { Timestamp } from './timestamp';

export const SHARED_DOSE_STATES = ['pending', 'taken', 'skipped', 'missed'] as const;

export interface SharedDose {
  /** The medicine's name, and the strength that this dose had. */
  med: string;
  /** The scheduled time, or the time at which an as-needed dose was taken. */
  at: Timestamp;
  /** The state at `created`. It is never derived again. */
  state: (typeof SHARED_DOSE_STATES)[number];
  takenAt?: Timestamp;
  amount?: string;
  asNeeded?: boolean;
}

export interface SharedReading {
  /** The vital's name on the sender's phone. */
  type: string;
  /** Identifies a built-in vital in any language. */
  key?: string;
  unit: string;
  v1: number;
  v2?: number;
  at: Timestamp;
}

export interface SharePackage {
  profileId: string;
  created: Timestamp;
  label: string;
  periodDays: PeriodDays;
  doses: SharedDose[];
  vitals: SharedReading[];
}
