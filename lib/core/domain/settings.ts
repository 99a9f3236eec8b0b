import type { SnoozeMinutes } from '@/lib/core/domain/medicines/medicine';
import type { TimeZone } from '@/lib/core/domain/time/wallTime';

export const CONCENTRATION_UNITS = ['mg/dL', 'mmol/L'] as const;
export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export const TEMPERATURE_UNITS = ['°C', '°F'] as const;

export interface UnitSettings {
  /** Applies to blood sugar and cholesterol. */
  concentrationUnit: (typeof CONCENTRATION_UNITS)[number];
  weightUnit: (typeof WEIGHT_UNITS)[number];
  temperatureUnit: (typeof TEMPERATURE_UNITS)[number];
}

export interface Settings extends UnitSettings {
  /** The time zone in which schedules run. It can differ from the phone's during travel. */
  scheduleTimeZone: TimeZone;
  /** The phone time zone to which the user chose not to switch. */
  declinedTimeZone: TimeZone | null;
  defaultSnoozeMinutes: SnoozeMinutes;
  repeatsEnabled: boolean;
  hideMedicineNames: boolean;
  lockEnabled: boolean;
  disclaimerAcceptedAt: number | null;
  onboardingCompletedAt: number | null;
  lastBackupAt: number | null;
}
