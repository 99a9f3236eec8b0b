/** Every shared field is copied by name, so a column that is added later stays private. */
import { selectAsNeededDosesBetween } from '@/lib/core/db/asNeededDoses';
import { selectDosesBetween } from '@/lib/core/db/doses';
import { selectReadingsBetween } from '@/lib/core/db/vitalReadings';
import { selectVitalTypes } from '@/lib/core/db/vitalTypes';
import type { NamedAsNeededDose } from '@/lib/core/domain/doses/asNeededDose';
import { getDoseState, isExpired, isOpen } from '@/lib/core/domain/doses/dose';
import type { MedicineDose } from '@/lib/core/domain/doses/medicineDose';
import { formatMedicineLabel } from '@/lib/core/domain/medicines/medicine';
import type { SharedDose, SharedReading, SharePackage } from '@/lib/core/domain/sharing/sharePackage';
import type { ShareProfileDraft } from '@/lib/core/domain/sharing/shareProfile';
import { createTimestamp } from '@/lib/core/domain/sharing/timestamp';
import { type InstantRange, toInstantRange } from '@/lib/core/domain/time/instantRange';
import { getPeriodRange } from '@/lib/core/domain/time/period';
import { resolveVital } from '@/lib/core/domain/vitals/resolveVital';
import { CANONICAL_UNITS } from '@/lib/core/domain/vitals/units';
import type { VitalType } from '@/lib/core/domain/vitals/vital';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

function toSharedDose({ dose, medicine }: MedicineDose, now: number): SharedDose {
  const state = getDoseState(dose, now);
  return {
    med: formatMedicineLabel({ name: medicine.name, strength: dose.strength }),
    at: createTimestamp(dose.scheduledAt, dose.timeZone),
    state: isOpen(state) ? 'pending' : state,
    takenAt: dose.takenAt === null ? undefined : createTimestamp(dose.takenAt, dose.timeZone),
    amount: dose.amount ?? undefined,
  };
}

function toSharedAsNeededDose({ dose, medicineName }: NamedAsNeededDose): SharedDose {
  return {
    med: formatMedicineLabel({ name: medicineName, strength: dose.strength }),
    at: createTimestamp(dose.takenAt, dose.timeZone),
    state: 'taken',
    amount: dose.amount ?? undefined,
    asNeeded: true,
  };
}

function readSharedReadings(
  { database, translateText }: UseCaseContext,
  type: VitalType,
  { startAt, endAt }: InstantRange,
): SharedReading[] {
  const { name, unit } = resolveVital(type, CANONICAL_UNITS, translateText);
  return selectReadingsBetween(database, type.id, startAt, endAt).map((reading) => ({
    type: name,
    key: type.builtInKey ?? undefined,
    unit: unit.symbol,
    v1: reading.value1,
    v2: reading.value2 ?? undefined,
    at: createTimestamp(reading.takenAt, reading.timeZone),
  }));
}

export function buildSharePackage(context: UseCaseContext, profile: ShareProfileDraft): SharePackage {
  const { database } = context;
  const { now, timeZone, today } = readScheduleTime(context);
  const dateRange = getPeriodRange(today, profile.periodDays);
  const instantRange = toInstantRange(dateRange, timeZone);
  const medicineIds = new Set(profile.medicineIds);

  return {
    profileId: profile.id,
    created: createTimestamp(now, timeZone),
    label: profile.patientName,
    periodDays: profile.periodDays,
    doses: [
      ...selectDosesBetween(database, dateRange.startDate, dateRange.endDate)
        .filter(({ dose }) => medicineIds.has(dose.medicineId) && !isExpired(dose, now))
        .map((medicineDose) => toSharedDose(medicineDose, now)),
      ...selectAsNeededDosesBetween(database, instantRange.startAt, instantRange.endAt - 1)
        .filter(({ dose }) => medicineIds.has(dose.medicineId))
        .map(toSharedAsNeededDose),
    ],
    vitals: selectVitalTypes(database)
      .filter(({ id }) => profile.vitalTypeIds.includes(id))
      .flatMap((type) => readSharedReadings(context, type, instantRange)),
  };
}
