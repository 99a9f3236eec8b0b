import type { QueuedDoseAction } from '@/lib/core/domain/doses/doseAction';
import type { Unsubscribe } from '@/lib/core/domain/eventEmitter';

/** The durable queue to which alarms, notifications and widgets write their button presses. */
export interface DoseActionQueue {
  /** Resolves to the unacknowledged actions, oldest first. */
  listActions: () => Promise<QueuedDoseAction[]>;
  acknowledgeActions: (actionIds: string[]) => Promise<void>;
  subscribe: (onActionQueued: () => void) => Unsubscribe;
}
