export const MEDICINE_FORMS = [
  'tablet',
  'capsule',
  'liquid',
  'injection',
  'inhaler',
  'drops',
  'other',
] as const;
export type MedicineForm = (typeof MEDICINE_FORMS)[number];

export const MEDICINE_STATUSES = ['active', 'paused', 'archived'] as const;
export type MedicineStatus = (typeof MEDICINE_STATUSES)[number];

export const ALARM_TONES = [1, 2, 3, 4] as const;
export type AlarmTone = (typeof ALARM_TONES)[number];

export const SNOOZE_MINUTES_OPTIONS = [5, 10, 15, 30] as const;
export type SnoozeMinutes = (typeof SNOOZE_MINUTES_OPTIONS)[number];

export const MAX_MEDICINE_COUNT = 200;
export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2_000;

export interface Medicine {
  id: string;
  name: string;
  strength: string | null;
  form: MedicineForm;
  /** Name of an encrypted file in `FileStore`. */
  photoFileName: string | null;
  rxcui: string | null;
  notes: string | null;
  status: MedicineStatus;
  alarmEnabled: boolean;
  alarmTone: AlarmTone;
  snoozeMinutes: SnoozeMinutes;
  createdAt: number;
}

/** Returns the name followed by the strength, such as "Metformin 500 mg". */
export function formatMedicineLabel({ name, strength }: Pick<Medicine, 'name' | 'strength'>): string {
  return strength ? `${name} ${strength}` : name;
}
