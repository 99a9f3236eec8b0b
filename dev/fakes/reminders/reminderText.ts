import type { CountLabel, DoseText, ReminderPlan } from '@/lib/core/domain/reminders/reminderPlan';

export function formatCountLabel(label: CountLabel, count: number): string {
  return (count === 1 ? label.one : label.other).replace('{count}', String(count));
}

/** Returns null unless every dose has a text, since a partial list would understate what Take logs. */
export function findDoseTexts({ doseTexts }: ReminderPlan, doseIds: string[]): DoseText[] | null {
  const texts = doseIds.flatMap((doseId) => doseTexts[doseId] ?? []);
  return texts.length === doseIds.length ? texts : null;
}

export function formatReminderBody(plan: ReminderPlan, doseIds: string[]): string {
  const texts = findDoseTexts(plan, doseIds);
  if (texts === null) return formatCountLabel(plan.schedule.labels.genericBody, doseIds.length);
  return texts.map(({ name, detail }) => (detail === '' ? name : `${name} · ${detail}`)).join('\n');
}
