/** Recounts every figure from the dose rows, one dose at a time, without SQL aggregates or summaries. */
import { doses } from '@/lib/core/db/schema/doses';
import { getDoseState, isExpired } from '@/lib/core/domain/doses/dose';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';
import type { TestApp } from '@/test/support/testApp';

export function listDosesThrough(app: TestApp, endDate: string) {
  const { now } = readScheduleTime(app.context);
  return app.context.database
    .select()
    .from(doses)
    .all()
    .filter((dose) => dose.localDate <= endDate && !isExpired(dose, now))
    .map((dose) => ({ ...dose, state: getDoseState(dose, now) }));
}

type Doses = ReturnType<typeof listDosesThrough>;

export function recountStates(selectedDoses: Doses) {
  const countState = (expectedState) => selectedDoses.filter(({ state }) => state === expectedState).length;
  return {
    takenCount: countState('taken'),
    skippedCount: countState('skipped'),
    missedCount: countState('missed'),
  };
}

export function recountRange(allDoses: Doses, { startDate, endDate }) {
  return recountStates(allDoses.filter(({ localDate }) => localDate >= startDate && localDate <= endDate));
}

export function recountGroups(selectedDoses: Doses, getKey: (dose: Doses[number]) => string | number) {
  const countedDoses = selectedDoses.filter(({ state }) => ['taken', 'skipped', 'missed'].includes(state));
  return [...new Set(countedDoses.map(getKey))].sort().map((key) => {
    const groupDoses = countedDoses.filter((dose) => getKey(dose) === key);
    const missedDates = groupDoses
      .filter(({ state }) => state === 'missed')
      .map(({ localDate }) => localDate);
    return { key, ...recountStates(groupDoses), missedDayCount: new Set(missedDates).size };
  });
}

export function recountStreak(selectedDoses: Doses, today: string) {
  const dayCodes = [...new Set(selectedDoses.map(({ localDate }) => localDate))].sort().map((date) => {
    const states = selectedDoses.filter(({ localDate }) => localDate === date).map(({ state }) => state);
    if (states.every((state) => state === 'taken')) return '1';
    return date < today && (states.includes('skipped') || states.includes('missed')) ? '0' : '';
  });
  const runLengths = dayCodes
    .join('')
    .split('0')
    .map((run) => run.length);
  return { currentStreakDays: runLengths.at(-1), bestStreakDays: Math.max(...runLengths) };
}
