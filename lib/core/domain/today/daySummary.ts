import type { LocalDate } from '@/lib/core/domain/time/localDate';

import { listOpenDoses } from './doseGroup';
import type { TodayDose } from './todayDose';

export interface DaySummary {
  localDate: LocalDate;
  /** Both counts cover only the doses dated `localDate`. */
  takenCount: number;
  scheduledCount: number;
  status: 'due' | 'snoozed' | 'upcoming' | 'unlogged' | 'missed' | 'complete' | 'unscheduled';
  /** The number of doses that `status` describes. */
  statusCount: number;
}

/** `midnightAt` is the end of the phone's day, which during travel is not the end of `today`. */
export function summarizeDay(doses: TodayDose[], today: LocalDate, midnightAt: number): DaySummary {
  const scheduledDoses = doses.filter(({ dose }) => dose.localDate === today);
  const openDoses = listOpenDoses(doses);
  const remainingDoses = openDoses.filter(
    ({ dose }) => dose.localDate <= today || dose.scheduledAt < midnightAt,
  );
  const candidates: [DaySummary['status'], TodayDose[]][] = [
    ['due', openDoses.filter(({ isDue }) => isDue)],
    ['snoozed', openDoses.filter(({ state }) => state === 'snoozed')],
    ['upcoming', remainingDoses.filter(({ isUpcoming }) => isUpcoming)],
    ['unlogged', remainingDoses],
    ['missed', scheduledDoses.filter(({ state }) => state === 'missed')],
    ['complete', scheduledDoses],
  ];
  const [status, statusDoses] = candidates.find(([, matches]) => matches.length > 0) ?? ['unscheduled', []];
  return {
    localDate: today,
    takenCount: scheduledDoses.filter(({ state }) => state === 'taken').length,
    scheduledCount: scheduledDoses.length,
    status,
    statusCount: statusDoses.length,
  };
}
