import type { DoseSource } from './dose';

export const DOSE_ACTION_TYPES = ['take', 'skip', 'snooze'] as const;
export type DoseActionType = (typeof DOSE_ACTION_TYPES)[number];

/** A button press on an alarm, a notification or a widget, as native code writes it to the queue. */
export interface QueuedDoseAction {
  id: string;
  actionType: DoseActionType;
  doseIds: string[];
  /** The time of the tap. The action is judged at this instant, however late it is processed. */
  actedAt: number;
  source: Exclude<DoseSource, 'app'>;
}
