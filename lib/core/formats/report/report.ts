import type { DoseCounts } from '@/lib/core/domain/adherence/adherence';
import type { PastDose } from '@/lib/core/domain/medicines/dosage';
import type { Medicine } from '@/lib/core/domain/medicines/medicine';
import type { Schedule } from '@/lib/core/domain/schedules/schedule';
import type { DateRange } from '@/lib/core/domain/time/localDate';
import type { PeriodDays } from '@/lib/core/domain/time/period';
import type { TimeZone } from '@/lib/core/domain/time/wallTime';
import type { Vital } from '@/lib/core/domain/vitals/resolveVital';
import type { VitalReading } from '@/lib/core/domain/vitals/vital';

export interface ReportMedicine {
  medicine: Medicine;
  schedule: Schedule;
  /** Scheduled doses only. */
  counts: DoseCounts;
  asNeededCount: number;
  /** Scheduled and as-needed doses, ordered by `localDate`. */
  pastDoses: PastDose[];
}

export interface ReportVital {
  vital: Vital;
  /** Oldest first. */
  readings: VitalReading[];
}

export interface ReportContent {
  periodDays: PeriodDays;
  /** Ends today. */
  dateRange: DateRange;
  /** The time zone in which readings are selected and charted. */
  timeZone: TimeZone;
  medicines: ReportMedicine[];
  vitals: ReportVital[];
}
