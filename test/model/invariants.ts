import assert from 'node:assert/strict';

import { isLogged, isUpcoming } from '@/lib/core/domain/doses/dose';
import { DAY_MS } from '@/lib/core/domain/time/durations';
import { addDays } from '@/lib/core/domain/time/localDate';
import { toInstant } from '@/lib/core/domain/time/wallTime';

import { getRemindersEndTime } from './subscriptionModel';

const listDayDoses = ({ doses }, medicineId, date) =>
  doses.filter((dose) => dose.medicineId === medicineId && dose.localDate === date);

export function assertLoggedDosesUnchanged(before, after, correctedDoseId) {
  for (const dose of before.doses.filter(({ id, state }) => isLogged(state) && id !== correctedDoseId)) {
    assert.deepEqual(
      after.doses.find(({ id }) => id === dose.id),
      dose,
    );
  }
}

/**
 * A day may lose only a dose in excess of the schedule, left over from a removed time. An exclusion counts as a dose.
 * A day with a night dose may gain only an evening dose that the user confirmed.
 */
export function assertDoseCountsPreserved(before, after, confirmedDoses) {
  // While the clock is behind, an edit also applies the changes that are dated after it.
  if (before.isClockSetBack) return;

  for (const { medicine, schedule } of before.medicines) {
    for (let dayOffset = -2; dayOffset <= 14; dayOffset += 1) {
      const date = addDays(before.today, dayOffset);
      const [oldCount, newCount] = [before, after].map(
        (snapshot) => listDayDoses(snapshot, medicine.id, date).length,
      );
      const exclusionCount = listDayDoses({ doses: before.exclusions }, medicine.id, date).length;
      const requiredCount = Math.min(oldCount, listExpectedTimes(schedule, date).length - exclusionCount);
      const gainsEveningDose =
        listDayDoses(before, medicine.id, date).some(({ localTime }) => localTime < '04:00') &&
        listDayDoses({ doses: confirmedDoses }, medicine.id, date).some(
          ({ localTime }) => localTime >= '18:00',
        );
      const isPreserved = newCount <= oldCount + Number(gainsEveningDose) && newCount >= requiredCount;
      assert(isPreserved, `${medicine.name} went from ${oldCount} to ${newCount} doses on ${date}`);
    }
  }
}

/** After a westward time zone switch, a due dose can also return as an upcoming one. */
export function assertUpcomingDosesPreserved(before, after) {
  if (before.isClockSetBack) return;

  for (const { id, medicineId, localDate, scheduledAt } of before.doses.filter((dose) =>
    isUpcoming(dose, after.now),
  )) {
    const dayDoses = listDayDoses(after, medicineId, localDate);
    assert(
      dayDoses.some((dose) => dose.scheduledAt === scheduledAt),
      `Dose ${id} is no longer due at ${scheduledAt}`,
    );
    assert(
      dayDoses.length <= listDayDoses(before, medicineId, localDate).length,
      `The date of ${id} gained a dose`,
    );
  }
}

export function assertRemindersMatchDoses({ doses, notifications, now, subscriptionStatus }) {
  assert(notifications.length <= 60, `${notifications.length} reminders are pending`);

  const lastNoticeAt =
    notifications.find(({ id }) => id === 'lastNotice')?.fireAt ?? getRemindersEndTime(subscriptionStatus);
  const firstFireAtByDoseId = new Map(
    [...notifications].reverse().flatMap(({ doseIds, fireAt }) => doseIds.map((doseId) => [doseId, fireAt])),
  );
  for (const dose of doses) {
    const remindAt = dose.snoozeUntil ?? dose.scheduledAt;
    if (isLogged(dose.state))
      assert(!firstFireAtByDoseId.has(dose.id), `Logged dose ${dose.id} has a reminder`);
    else if (remindAt > now && remindAt < lastNoticeAt && !dose.predatesMedicine) {
      assert.equal(
        firstFireAtByDoseId.get(dose.id),
        remindAt,
        `Open dose ${dose.id} has no reminder at ${remindAt}`,
      );
    }
  }
}

/** An independent statement of the schedule rules. */
function listExpectedTimes({ times, weekdays, intervalDays, startDate, endDate }, date) {
  const dayIndex = (Date.parse(date) - Date.parse(startDate)) / DAY_MS;
  const isScheduled =
    dayIndex >= 0 &&
    date <= (endDate ?? date) &&
    dayIndex % (intervalDays ?? 1) === 0 &&
    (weekdays?.includes(new Date(date).getUTCDay() || 7) ?? true);
  return isScheduled ? times.map(({ time }) => time) : [];
}

/** From four days ahead, which no early dose or time zone switch reaches, only an exclusion explains a gap. */
export function assertDosesFollowSchedules(snapshot) {
  const { medicines, doses, exclusions, now, today, timeZone } = snapshot;
  if (snapshot.isClockSetBack) return;

  for (const { medicine, schedule } of medicines) {
    if (medicine.status !== 'active') {
      assert(
        !doses.some((dose) => dose.medicineId === medicine.id && isUpcoming(dose, now)),
        `${medicine.name} is ${medicine.status} but has an upcoming dose`,
      );
      continue;
    }
    for (let dayOffset = 4; dayOffset <= 14; dayOffset += 1) {
      const localDate = addDays(today, dayOffset);
      if (listDayDoses({ doses: exclusions }, medicine.id, localDate).length > 0) continue;
      const expectedDoses = listExpectedTimes(schedule, localDate).map((localTime) => [
        toInstant({ localDate, localTime }, timeZone),
        medicine.strength,
      ]);
      const actualDoses = listDayDoses(snapshot, medicine.id, localDate).map(({ scheduledAt, strength }) => [
        scheduledAt,
        strength,
      ]);
      assert.deepEqual(actualDoses, expectedDoses);
    }
  }
}

function listHistory({ doses, medicines, now }) {
  return medicines.map(({ medicine }) =>
    doses
      .filter((dose) => dose.medicineId === medicine.id && !isUpcoming(dose, now))
      .map(({ id, medicineId, ...values }) => values),
  );
}

export function assertSameHistory(snapshot, otherSnapshot) {
  assert.deepEqual(listHistory(snapshot), listHistory(otherSnapshot));
}
